import type { Operation, OperationType, Product, ProductCategory } from '@rowrose/contract';

const MAX_SUGGESTION_COUNT = 5;
/** Shown first among the generic products: the multi-site substances that most programmes build on. */
const STAPLE_NAMES = ['Copper', 'Sulphur', 'Folpet'];

const CATEGORY_BY_TYPE: Partial<Record<OperationType, ProductCategory>> = {
  spray: 'protection',
  fertilising: 'fertiliser',
  weeding: 'herbicide',
};

export interface SuggestionInput {
  catalogue: Product[];
  /** Newest first. */
  history: Operation[];
  type: OperationType;
  targets: string[];
}

function findProducts(catalogue: Product[], operation: Operation): Product[] {
  return operation.products.flatMap(
    ({ product_id }) =>
      catalogue.find(({ id, withdrawn }) => id === product_id && !withdrawn) ?? [],
  );
}

/** The last tank mix, if it acts on the most urgent target. */
export function findRepeatableMix({
  catalogue,
  history,
  type,
  targets,
}: SuggestionInput): Product[] {
  const lastOperation = history.find((operation) => operation.type === type);
  const mix = lastOperation ? findProducts(catalogue, lastOperation) : [];
  const actsOnTarget =
    targets.length === 0 || mix.some((product) => product.targets.includes(targets[0]));
  return mix.length > 1 && actsOnTarget ? mix : [];
}

/** Products for the first of `targets`: recent ones, then the user's own, then generic ones. */
export function suggestProducts(
  { catalogue, history, type, targets }: SuggestionInput,
  excludedIds: string[],
): Product[] {
  const candidates = new Set([
    ...history.flatMap((operation) => findProducts(catalogue, operation)),
    ...catalogue.filter(
      ({ source, name }) =>
        source === 'user' || (source === 'starter' && STAPLE_NAMES.includes(name)),
    ),
    ...catalogue.filter(({ source }) => source === 'starter'),
  ]);
  return [...candidates]
    .filter(
      (product) => product.category === CATEGORY_BY_TYPE[type] && !excludedIds.includes(product.id),
    )
    .filter((product) => targets.length === 0 || product.targets.includes(targets[0]))
    .slice(0, MAX_SUGGESTION_COUNT);
}
