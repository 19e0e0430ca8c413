import {
  capitalizeText,
  EXPORT_KIND_LABELS,
  formatCoordinates,
  formatFullDate,
  formatProductLine,
  formatQuantity,
  formatStage,
  getLocalDate,
  joinParts,
  MODEL_LABELS,
  OPERATION_TYPE_LABELS,
  type ExportJob,
  type UnitSystem,
  type Vineyard,
} from '@rowrose/contract';
import { setImmediate } from 'node:timers/promises';
import type { ExportedOperation, ReportedAlarm, VineyardSection } from './exportData.ts';
import { PdfWriter, type PdfColumn } from './PdfWriter.ts';

interface PdfTable {
  columns: PdfColumn[];
  rows: Iterable<string[]> | AsyncIterable<string[]>;
  emptyText: string;
}

const OPERATION_COLUMNS: PdfColumn[] = [
  { title: 'Date', width: 0.11 },
  { title: 'Type', width: 0.085 },
  { title: 'BBCH', width: 0.045 },
  { title: 'Products and doses, or harvest', width: 0.28 },
  { title: 'Area', width: 0.065 },
  { title: 'Water', width: 0.085 },
  { title: 'Operator', width: 0.11 },
  { title: 'Notes', width: 0.22 },
];
const STAGE_COLUMNS: PdfColumn[] = [
  { title: 'Growth stage', width: 0.4 },
  { title: 'Reached', width: 0.2 },
  { title: 'Source', width: 0.4 },
];
const ALARM_COLUMNS: PdfColumn[] = [
  { title: 'Alarm', width: 0.4 },
  { title: 'Opened', width: 0.2 },
  { title: 'Resolved', width: 0.2 },
  { title: 'Highest level', width: 0.2 },
];

function describeVineyard(vineyard: Vineyard, units: UnitSystem): string {
  return joinParts(
    [
      vineyard.owner_name,
      vineyard.farm_name,
      `Grapevine (VITVI), ${vineyard.variety_name}`,
      formatQuantity(vineyard.area_ha, 'ha', units),
      formatCoordinates(vineyard),
      vineyard.parcel_reference && `Parcel ${vineyard.parcel_reference}`,
    ],
    ' · ',
  );
}

function createOperationRow(operation: ExportedOperation, units: UnitSystem): string[] {
  const { harvest_t, harvest_brix, water_l_ha } = operation;
  const productLines = operation.products.map((product) =>
    joinParts([
      formatProductLine(product, units),
      product.authorisation_number && `(no. ${product.authorisation_number})`,
    ]),
  );
  const harvestLines = [
    harvest_t !== null && formatQuantity(harvest_t, 't', units),
    harvest_brix !== null && `${harvest_brix} °Brix`,
  ];
  return [
    joinParts([operation.date, operation.start_time]),
    OPERATION_TYPE_LABELS[operation.type],
    String(operation.bbch ?? ''),
    joinParts([...productLines, ...harvestLines], '\n'),
    formatQuantity(operation.area_ha, 'ha', units, 4),
    water_l_ha === null ? '' : formatQuantity(water_l_ha, 'l_ha', units, 1),
    operation.operator,
    operation.notes,
  ];
}

function createAlarmRow(
  { model, opened_at, closed_at, peak_level }: ReportedAlarm,
  timeZone: string,
): string[] {
  const formatDate = (timestamp: string): string =>
    formatFullDate(getLocalDate(Date.parse(timestamp), timeZone));
  return [
    MODEL_LABELS[model],
    formatDate(opened_at),
    closed_at ? formatDate(closed_at) : 'Still open',
    capitalizeText(peak_level),
  ];
}

async function listTables(
  { kind }: ExportJob,
  section: VineyardSection,
  units: UnitSystem,
): Promise<PdfTable[]> {
  async function* createOperationRows(): AsyncGenerator<string[]> {
    for await (const operation of section.operations) {
      if (kind === 'register' || operation.products.length > 0)
        yield createOperationRow(operation, units);
    }
  }
  if (kind === 'register')
    return [
      {
        columns: OPERATION_COLUMNS,
        rows: createOperationRows(),
        emptyText: 'No operations in this period.',
      },
    ];
  return [
    {
      columns: STAGE_COLUMNS,
      rows: section.stages.map(({ bbch, date, basis }) => [
        formatStage(bbch),
        formatFullDate(date),
        capitalizeText(basis),
      ]),
      emptyText: 'No growth stages on record for this period.',
    },
    {
      columns: ALARM_COLUMNS,
      rows: (await section.loadAlarms()).map((alarm) =>
        createAlarmRow(alarm, section.vineyard.time_zone),
      ),
      emptyText: 'No alarms in this period.',
    },
    {
      columns: OPERATION_COLUMNS,
      rows: createOperationRows(),
      emptyText: 'No treatments in this period.',
    },
  ];
}

async function* renderTable(
  writer: PdfWriter,
  { columns, rows, emptyText }: PdfTable,
): AsyncGenerator<Buffer> {
  let isEmpty = true;
  for await (const row of rows) {
    if (isEmpty) writer.startTable(columns);
    isEmpty = false;
    writer.writeRow(row);
    yield writer.readOutput();
    // Layout is CPU-bound. Yielding keeps an API in the same process responsive.
    await setImmediate();
  }
  if (isEmpty) writer.writeParagraph(emptyText, 'note');
}

export async function* renderPdf(
  job: ExportJob,
  sections: AsyncIterable<VineyardSection>,
  units: UnitSystem,
): AsyncGenerator<Buffer> {
  const title = EXPORT_KIND_LABELS[job.kind];
  const period = `${formatFullDate(job.from)} to ${formatFullDate(job.to)}`;
  const writer = new PdfWriter(`Rowrose · ${title} · ${period}`);
  writer.writeParagraph(title, 'title');
  writer.writeParagraph(
    `${period}. Plant protection uses are surface treatments. Growth stages (BBCH) are modelled unless marked as observed.`,
    'note',
  );
  for await (const section of sections) {
    writer.startSection(section.vineyard.name);
    writer.writeParagraph(describeVineyard(section.vineyard, units), 'note');
    for (const table of await listTables(job, section, units)) yield* renderTable(writer, table);
  }
  yield* writer.finishDocument();
}
