import {
  productInputSchema,
  type DoseUnit,
  type Product,
  type ProductFields,
  type UnitSystem,
} from '@rowrose/contract';
import { formatInputValue, type FormParser } from '../../components/forms/FormParser';

export type ProductValues = Record<
  Exclude<keyof ProductFields, 'targets' | 'max_dose_unit'>,
  string
> & { targets: string[]; max_dose_unit: DoseUnit };

function splitList(text: string): string[] {
  return text
    .split(/[+;]|,\s/)
    .map((item) => item.trim())
    .filter(Boolean);
}

export function createProductValues(product: Partial<Product>, units: UnitSystem): ProductValues {
  const doseUnit = product.max_dose_unit ?? 'kg_ha';
  return {
    name: product.name ?? '',
    category: product.category ?? 'protection',
    functions: product.functions?.join(', ') ?? '',
    active_substances: product.active_substances?.join(' + ') ?? '',
    mobility: product.mobility ?? '',
    mode_of_action: product.mode_of_action ?? '',
    formulation: product.formulation ?? '',
    concentration: product.concentration ?? '',
    targets: product.targets ?? [],
    persistence_days: String(product.persistence_days ?? ''),
    rainfastness_mm: formatInputValue(product.rainfastness_mm, 'mm', units),
    authorisation_number: product.authorisation_number ?? '',
    max_dose: formatInputValue(product.max_dose, doseUnit, units),
    max_dose_unit: doseUnit,
    harvest_interval_days: String(product.harvest_interval_days ?? ''),
    n_pct: String(product.n_pct ?? ''),
    p_pct: String(product.p_pct ?? ''),
    k_pct: String(product.k_pct ?? ''),
  };
}

export function parseProductValues(
  values: ProductValues,
  parser: FormParser,
  original: Product | undefined,
): ProductFields {
  const isFertiliser = values.category === 'fertiliser';
  // Only the fields that the form shows for the category are saved.
  const categoryFields = isFertiliser
    ? {
        n_pct: parser.parseNumber('n_pct', values.n_pct),
        p_pct: parser.parseNumber('p_pct', values.p_pct),
        k_pct: parser.parseNumber('k_pct', values.k_pct),
      }
    : {
        targets: values.targets,
        mobility: values.mobility || null,
        mode_of_action: values.mode_of_action,
        persistence_days: parser.parseNumber('persistence_days', values.persistence_days),
        rainfastness_mm: parser.parseQuantity(
          'rainfastness_mm',
          values.rainfastness_mm,
          'mm',
          original?.rainfastness_mm,
        ),
        harvest_interval_days: parser.parseNumber(
          'harvest_interval_days',
          values.harvest_interval_days,
        ),
      };
  const { name, category, formulation, concentration, authorisation_number, max_dose_unit } =
    values;
  return parser.validateInput(productInputSchema, {
    name,
    category,
    formulation,
    concentration,
    authorisation_number,
    max_dose_unit,
    functions: splitList(values.functions.toLowerCase()),
    active_substances: splitList(values.active_substances),
    max_dose: parser.parseQuantity('max_dose', values.max_dose, max_dose_unit, original?.max_dose),
    ...categoryFields,
  });
}
