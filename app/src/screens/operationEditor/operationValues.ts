import {
  formatClockTime,
  getLocalDate,
  productSnapshotSchema,
  type AdviceContext,
  type DoseUnit,
  type Operation,
  type OperationProduct,
  type OperationType,
  type Product,
  type ProductSnapshot,
  type UnitSystem,
  type Vineyard,
} from '@rowrose/contract';
import { formatInputValue } from '../../components/forms/FormParser';
import type { OperationEditorParams } from '../../navigation/routes';

export interface ProductLineValues {
  product_id: string;
  snapshot: ProductSnapshot;
  dose: string;
  unit: DoseUnit;
  /** The stored metric dose that `dose` was formatted from. */
  initialDose: number | null;
}

type TextFieldName =
  | 'vineyard_id'
  | 'date'
  | 'start_time'
  | 'water_l_ha'
  | 'area_ha'
  | 'operator'
  | 'notes'
  | 'harvest_t'
  | 'harvest_brix';
export type OperationValues = Record<TextFieldName, string> & {
  type: OperationType;
  products: ProductLineValues[];
  /** `start_time` is the prefilled current time, which the user has not confirmed. */
  isStartTimeAssumed: boolean;
};

const TYPES_WITHOUT_PRODUCTS: OperationType[] = ['pruning', 'canopy', 'harvest'];

/** Products that are already in the form stay visible after the type changes. */
export function hasProductSection({
  type,
  products,
}: Pick<OperationValues, 'type' | 'products'>): boolean {
  return products.length > 0 || !TYPES_WITHOUT_PRODUCTS.includes(type);
}

/** Whether rain came before or after a spray decides its coverage, so the time is never assumed. */
export function needsStartTime(
  values: Pick<OperationValues, 'type' | 'date' | 'start_time' | 'isStartTimeAssumed'>,
  rainDates: string[],
): boolean {
  return (
    values.type === 'spray' &&
    rainDates.includes(values.date) &&
    (values.start_time === '' || values.isStartTimeAssumed)
  );
}

function convertToLine(product: OperationProduct, units: UnitSystem): ProductLineValues {
  const { product_id, dose, unit, ...snapshot } = product;
  return {
    product_id,
    snapshot,
    unit,
    dose: formatInputValue(dose, unit, units),
    initialDose: dose,
  };
}

/** The dose is that of the product's last use in `history`. The label maximum is never a default. */
export function createProductLine(
  product: Product,
  history: Operation[],
  units: UnitSystem,
): ProductLineValues {
  const snapshot = productSnapshotSchema.parse(product);
  const lastUse = history
    .flatMap(({ products }) => products)
    .find(({ product_id }) => product_id === product.id);
  if (lastUse) return { ...convertToLine(lastUse, units), snapshot };
  return {
    product_id: product.id,
    snapshot,
    unit: product.max_dose_unit ?? 'kg_ha',
    dose: '',
    initialDose: null,
  };
}

export function findLastWaterVolume(history: Operation[], type: OperationType): number | null {
  return (
    history.find((operation) => operation.type === type && operation.water_l_ha !== null)
      ?.water_l_ha ?? null
  );
}

export function convertToValues(operation: Operation, units: UnitSystem): OperationValues {
  const { vineyard_id, type, date, operator, notes } = operation;
  return {
    vineyard_id,
    type,
    date,
    operator,
    notes,
    start_time: operation.start_time ?? '',
    isStartTimeAssumed: false,
    products: operation.products.map((product) => convertToLine(product, units)),
    water_l_ha: formatInputValue(operation.water_l_ha, 'l_ha', units),
    area_ha: formatInputValue(operation.area_ha, 'ha', units),
    harvest_t: formatInputValue(operation.harvest_t, 't', units),
    harvest_brix: String(operation.harvest_brix ?? ''),
  };
}

/** Now, the whole area, and the operator and water volume last used in `history`. */
export function createNewValues(
  { type = 'spray', product, isBackdated }: OperationEditorParams,
  vineyard: Vineyard | undefined,
  history: Operation[],
  { nowMs, timeZone, units }: AdviceContext,
): OperationValues {
  return {
    vineyard_id: vineyard?.id ?? '',
    type,
    date: isBackdated ? '' : getLocalDate(nowMs, timeZone),
    start_time: isBackdated ? '' : formatClockTime(new Date(nowMs).toISOString(), timeZone),
    isStartTimeAssumed: true,
    products: product ? [createProductLine(product, history, units)] : [],
    water_l_ha: formatInputValue(findLastWaterVolume(history, type), 'l_ha', units),
    area_ha: formatInputValue(vineyard?.area_ha, 'ha', units),
    operator: history.find(({ operator }) => operator !== '')?.operator ?? '',
    notes: '',
    harvest_t: '',
    harvest_brix: '',
  };
}
