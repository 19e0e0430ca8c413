import {
  convertDoseToPerHectare,
  formatProductLine,
  formatStage,
  getEarliestHarvestDate,
  getLocalDate,
  getPerHectareUnit,
  getUnitLabel,
  MODEL_LABELS,
  OPERATION_TYPE_LABELS,
  type ExportKind,
  type OperationProduct,
  type Vineyard,
} from '@rowrose/contract';
import { stringify } from 'csv-stringify/sync';
import type { ExportedOperation, VineyardSection } from './exportData.ts';

// CSV files are always metric, as Regulation (EU) 2023/564 asks.

type Cell = string | number | null;

/** Lets spreadsheets detect UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const GRAPEVINE_EPPO_CODE = 'VITVI';
const SIGNIFICANT_DIGITS = 12;

const OPERATION_COLUMNS: Record<
  string,
  (operation: ExportedOperation, vineyard: Vineyard) => Cell
> = {
  date: ({ date }) => date,
  start_time: ({ start_time }) => start_time,
  type: ({ type }) => type,
  type_of_use: ({ products }) =>
    products.some(({ category }) => category !== 'fertiliser') ? 'surface treatment' : null,
  grower: (_, vineyard) => vineyard.owner_name,
  farm: (_, vineyard) => vineyard.farm_name,
  vineyard: (_, vineyard) => vineyard.name,
  parcel_reference: (_, vineyard) => vineyard.parcel_reference,
  lat: (_, vineyard) => vineyard.lat,
  lon: (_, vineyard) => vineyard.lon,
  crop: () => 'Grapevine',
  crop_eppo_code: () => GRAPEVINE_EPPO_CODE,
  variety: (_, vineyard) => vineyard.variety_name,
  bbch_modelled: ({ bbch }) => bbch,
  area_ha: ({ area_ha }) => area_ha,
  vineyard_area_ha: (_, vineyard) => vineyard.area_ha,
  water_l_ha: ({ water_l_ha }) => water_l_ha,
  earliest_harvest_date: ({ date, products }) => getEarliestHarvestDate(date, products),
  harvest_t: ({ harvest_t }) => harvest_t,
  harvest_brix: ({ harvest_brix }) => harvest_brix,
  operator: ({ operator }) => operator,
  recorded_by: ({ author_name }) => author_name,
  notes: ({ notes }) => notes,
  id: ({ id }) => id,
  updated_at: ({ updated_at }) => updated_at,
};

const PRODUCT_COLUMNS: Record<
  string,
  (product: OperationProduct, waterLHa: number | null) => Cell
> = {
  name: ({ name }) => name,
  authorisation_number: ({ authorisation_number }) => authorisation_number,
  active_substances: ({ active_substances }) => active_substances.join(' + '),
  dose: ({ dose }) => dose,
  unit: ({ unit }) => getUnitLabel(unit, 'metric'),
  dose_per_ha: convertDoseToPerHectare,
  unit_per_ha: ({ unit }) => getUnitLabel(getPerHectareUnit(unit), 'metric'),
};

async function* createRegisterRows(
  sections: AsyncIterable<VineyardSection>,
  maxProductCount: number,
): AsyncGenerator<Cell[]> {
  const productIndexes = Array.from({ length: Math.max(1, maxProductCount) }, (_, index) => index);
  yield [
    ...Object.keys(OPERATION_COLUMNS),
    ...productIndexes.flatMap((index) =>
      Object.keys(PRODUCT_COLUMNS).map((name) => `product_${index + 1}_${name}`),
    ),
  ];
  for await (const { vineyard, operations } of sections) {
    for await (const operation of operations) {
      const productCells = productIndexes.flatMap((index) => {
        const product = operation.products.at(index);
        return Object.values(PRODUCT_COLUMNS).map((getCell) =>
          product ? getCell(product, operation.water_l_ha) : null,
        );
      });
      yield [
        ...Object.values(OPERATION_COLUMNS).map((getCell) => getCell(operation, vineyard)),
        ...productCells,
      ];
    }
  }
}

async function* createReportRows(sections: AsyncIterable<VineyardSection>): AsyncGenerator<Cell[]> {
  yield [
    'grower',
    'vineyard',
    'variety',
    'record',
    'date',
    'end_date',
    'subject',
    'detail',
    'area_ha',
  ];
  for await (const { vineyard, stages, loadAlarms, operations } of sections) {
    const prefix = [vineyard.owner_name, vineyard.name, vineyard.variety_name];
    const getDate = (timestamp: string): string =>
      getLocalDate(Date.parse(timestamp), vineyard.time_zone);
    for (const { date, bbch, basis } of stages)
      yield [...prefix, 'stage', date, null, formatStage(bbch), basis, null];
    for (const { opened_at, closed_at, model, peak_level } of await loadAlarms()) {
      yield [
        ...prefix,
        'alarm',
        getDate(opened_at),
        closed_at && getDate(closed_at),
        MODEL_LABELS[model],
        peak_level,
        null,
      ];
    }
    for await (const { date, type, products, area_ha } of operations) {
      const detail = products.map((product) => formatProductLine(product, 'metric')).join(' + ');
      if (products.length > 0)
        yield [...prefix, 'treatment', date, null, OPERATION_TYPE_LABELS[type], detail, area_ha];
    }
  }
}

export async function* renderCsv(
  kind: ExportKind,
  sections: AsyncIterable<VineyardSection>,
  maxProductCount: number,
): AsyncGenerator<Buffer> {
  yield Buffer.from(BYTE_ORDER_MARK);
  for await (const row of kind === 'register'
    ? createRegisterRows(sections, maxProductCount)
    : createReportRows(sections)) {
    // Amounts stay numbers, since escape_formulas would prefix the text of a negative one.
    const cells = row.map((cell) =>
      typeof cell === 'number' ? Number(cell.toPrecision(SIGNIFICANT_DIGITS)) : cell,
    );
    yield Buffer.from(
      stringify([cells], {
        escape_formulas: true,
        record_delimiter: 'windows',
        quoted_match: /[\r\n;]/,
      }),
    );
  }
}
