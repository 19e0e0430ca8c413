import type { Product, ProductFields } from '@rowrose/contract';

// The low end of the 20 to 25 mm reported for contact fungicides (La Vigne, 2005). A blank value
// must not make a product immune to rain.
const DEFAULT_RAINFASTNESS_MM = 20;

/** Completes `fields` with the values that mean "not stated". */
export function createProduct(
  fields: Pick<Product, 'id' | 'source' | 'name' | 'category'> & Partial<Product>,
): Product {
  return {
    aliases: [],
    functions: [],
    active_substances: [],
    mobility: null,
    mode_of_action: '',
    formulation: '',
    concentration: '',
    targets: [],
    persistence_days: null,
    rainfastness_mm: null,
    protection: [],
    authorisation_number: '',
    max_dose: null,
    max_dose_unit: null,
    harvest_interval_days: null,
    uses: [],
    n_pct: null,
    p_pct: null,
    k_pct: null,
    country: null,
    edition: null,
    withdrawn: false,
    ...fields,
  };
}

/** A user's product has one persistence and rainfastness for all of its targets. */
export function createUserProduct(id: string, fields: ProductFields): Product {
  const { targets, persistence_days } = fields;
  const rainfastness_mm =
    fields.rainfastness_mm ?? (fields.category === 'protection' ? DEFAULT_RAINFASTNESS_MM : null);
  const protection = persistence_days
    ? targets.map((target) => ({ target, persistence_days, rainfastness_mm }))
    : [];
  return createProduct({ ...fields, id, source: 'user', protection });
}
