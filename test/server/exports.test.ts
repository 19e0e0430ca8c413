import { deleteExpiredRows } from '@rowrose/server/jobs/deleteExpiredRows.ts';
import { parse } from 'csv-parse/sync';
import { extractText } from 'unpdf';
import { beforeEach, describe, expect, it } from 'vitest';
import { createSprayInput, STORM_HOURS, setUpTestBackend } from '../support/testBackend.ts';

const backend = setUpTestBackend();
let grower;
let vineyard;

async function requestExport(fields) {
  return (
    await grower.post('/exports', {
      kind: 'register',
      format: 'csv',
      from: '2024-01-01',
      to: '2024-12-31',
      ...fields,
    })
  ).body;
}

async function downloadExport(fields) {
  const job = await requestExport(fields);
  await backend.runJobs();
  return (await grower.get(`/exports/${job.id}/file`)).body;
}

async function exportCsvRecords(fields) {
  return parse(await downloadExport(fields), { bom: true, columns: true });
}

async function exportPdfPages(fields) {
  return (await extractText(new Uint8Array(await downloadExport({ ...fields, format: 'pdf' }))))
    .text;
}

function logSpray(fields) {
  return grower.post('/operations', createSprayInput(vineyard, fields));
}

beforeEach(async () => {
  ({ grower, vineyard } = await backend.createGrowerWithVineyard({
    name: 'Łódź',
    variety_id: 'gewurztraminer',
    parcel_reference: 'IT-042',
    hours: STORM_HOURS,
  }));
});

describe('the register as CSV', () => {
  it('has one record per operation, whatever the products and notes', async () => {
    const notes = 'Rows 1, 2 and "top"\nsecond line';
    const products = ['copper', 'sulphur', 'folpet'].map((name) => ({
      product_id: `generic-${name}`,
      dose: 1.5,
      unit: 'kg_ha',
    }));
    await logSpray({ date: '2024-05-01', notes, products });
    for (let count = 0; count < 4; count++) await logSpray();
    const records = await exportCsvRecords();
    expect(records).toHaveLength(5);
    expect(records[0]).toMatchObject({ notes, product_3_name: 'Folpet', product_3_dose: '1.5' });
  });

  it("carries the EU record's fields", async () => {
    await grower.post(`/vineyards/${vineyard.id}/observations`, {
      kind: 'stage',
      date: '2024-06-13',
      bbch: 69,
    });
    await logSpray({
      start_time: '07:30',
      water_l_ha: 400,
      products: [{ product_id: 'generic-copper', dose: 250, unit: 'g_hl' }],
    });
    expect(await exportCsvRecords()).toMatchObject([
      {
        date: '2024-06-13',
        start_time: '07:30',
        type_of_use: 'surface treatment',
        parcel_reference: 'IT-042',
        crop_eppo_code: 'VITVI',
        bbch_modelled: '69',
        area_ha: '5',
        product_1_dose_per_ha: '1',
        product_1_unit_per_ha: 'kg/ha',
      },
    ]);
  });

  it('keeps a note that starts with = as text', async () => {
    await logSpray({ notes: '=1+1' });
    expect(await exportCsvRecords()).toMatchObject([{ notes: "'=1+1" }]);
  });

  it('keeps letters outside ASCII', async () => {
    await logSpray();
    expect(await exportCsvRecords()).toMatchObject([
      { vineyard: 'Łódź', variety: 'Gewürztraminer' },
    ]);
  });

  it('includes both ends of the date range', async () => {
    for (const day of [1, 2, 3, 4]) await logSpray({ date: `2024-06-0${day}` });
    expect(await exportCsvRecords({ from: '2024-06-02', to: '2024-06-03' })).toMatchObject([
      { date: '2024-06-02' },
      { date: '2024-06-03' },
    ]);
  });
});

describe('the register as PDF', () => {
  it('keeps letters outside ASCII', async () => {
    expect((await exportPdfPages())[0]).toMatch(/Łódź[^]*Gewürztraminer/);
  });

  it('continues a long note over pages that each repeat the header', async () => {
    await logSpray({ notes: Array.from({ length: 120 }, (_, index) => `Row ${index}`).join('\n') });
    const pagesWithRows = (await exportPdfPages()).filter((page) => page.includes('Row '));
    expect(pagesWithRows.join('\n').match(/Row \d+/g)).toHaveLength(120);
    expect(pagesWithRows.every((page) => page.includes('Operator'))).toBe(true);
  });
});

describe('the season report', () => {
  beforeEach(() => logSpray());

  it('lists stages, alarms and treatments as CSV', async () => {
    expect(await exportCsvRecords({ kind: 'report' })).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ record: 'stage', subject: 'Budburst (BBCH 09)' }),
        expect.objectContaining({
          record: 'alarm',
          subject: 'Downy mildew',
          detail: 'critical',
          end_date: '2024-06-13',
        }),
        expect.objectContaining({ record: 'treatment', detail: 'Copper 2 kg/ha' }),
      ]),
    );
  });

  it('lists stages, alarms and treatments as PDF', async () => {
    expect((await exportPdfPages({ kind: 'report' })).join('\n')).toMatch(
      /Budburst[^]*Downy mildew[^]*Copper 2 kg\/ha/,
    );
  });
});

describe('an export job', () => {
  it('has no file until it is done', async () => {
    expect((await grower.get(`/exports/${(await requestExport()).id}/file`)).status).toBe(409);
  });

  it('fails after three attempts', async () => {
    const job = await requestExport({ vineyard_id: vineyard.id });
    await grower.delete(`/vineyards/${vineyard.id}`);
    for (let attempt = 0; attempt < 3; attempt++) await backend.runJobs();
    expect((await grower.get(`/exports/${job.id}`)).body.state).toBe('failed');
  });

  it('expires with its file after seven days', async () => {
    const job = await requestExport();
    await backend.runJobs();
    await backend.queryRows(
      "UPDATE export_jobs SET created_at = now() - interval '7 days 1 minute'",
    );
    expect((await grower.get(`/exports/${job.id}/file`)).status).toBe(404);
    await deleteExpiredRows(backend.services.db);
    expect(await backend.queryRows('SELECT export_id FROM export_chunks')).toEqual([]);
  });
});
