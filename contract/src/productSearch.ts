import { formatTarget } from './productLabels.ts';
import type { Product, ProductQuery } from './products.ts';
import { normalizeSearchText } from './text.ts';

// One implementation serves the API and the phone, which searches its cached catalogue offline.

export type ProductFilters = Omit<ProductQuery, 'cursor' | 'limit'>;

const VALUE_GETTERS = {
  category: (product) => [product.category],
  function: (product) => product.functions,
  target: (product) => product.targets,
  mobility: (product) => (product.mobility ? [product.mobility] : []),
  active_substance: (product) => product.active_substances,
  mode_of_action: (product) => product.mode_of_action.split(' + '),
  formulation: (product) => [product.formulation],
  concentration: (product) => [product.concentration],
  country: (product) => (product.country ? [product.country] : []),
} satisfies Record<Exclude<keyof ProductFilters, 'q'>, (product: Product) => string[]>;

export type ProductFilterName = keyof typeof VALUE_GETTERS;
export const PRODUCT_FILTER_NAMES = Object.keys(VALUE_GETTERS) as ProductFilterName[];

const searchTextCache = new WeakMap<Product, string>();

function getSearchText(product: Product): string {
  const cachedText = searchTextCache.get(product);
  if (cachedText !== undefined) return cachedText;
  const { name, aliases, active_substances, authorisation_number, functions, targets } = product;
  const searchText = normalizeSearchText(
    [
      name,
      ...aliases,
      ...active_substances,
      authorisation_number,
      ...functions,
      ...targets.map(formatTarget),
    ].join(' '),
  );
  searchTextCache.set(product, searchText);
  return searchText;
}

/** Matches whole words, so that `copper` finds `Copper hydroxide` but `FRAC 4` skips `FRAC 40`. */
function createFilterPredicate(
  name: ProductFilterName,
  filterValue: string,
): (product: Product) => boolean {
  const phrase = ` ${normalizeSearchText(filterValue)} `;
  return (product) => {
    if (name === 'country' && product.country === null) return true;
    return ` ${normalizeSearchText(VALUE_GETTERS[name](product).join(' + '))} `.includes(phrase);
  };
}

export function filterProducts(products: Product[], filters: ProductFilters): Product[] {
  const terms = normalizeSearchText(filters.q ?? '').split(' ');
  const predicates = PRODUCT_FILTER_NAMES.flatMap((name) =>
    filters[name] ? createFilterPredicate(name, filters[name]) : [],
  );
  return products.filter(
    (product) =>
      terms.every((term) => getSearchText(product).includes(term)) &&
      predicates.every((matchesFilter) => matchesFilter(product)),
  );
}

/** The distinct, sorted values that `products` have for the filter `name`. */
export function listFilterValues(products: Product[], name: ProductFilterName): string[] {
  const values = products.flatMap((product): string[] => VALUE_GETTERS[name](product));
  return [...new Set(values)].filter(Boolean).sort();
}
