import { VARIETIES, type CalibratedVariety } from '@rowrose/agronomy';
import { normalizeSearchText } from '@rowrose/contract';

const varietyByName = new Map(
  VARIETIES.flatMap((variety) =>
    [variety.id, variety.name, ...variety.synonyms].map(
      (name) => [normalizeSearchText(name), variety] as const,
    ),
  ),
);

/** Looks up a variety by id, name or synonym. */
export function findVariety(name: string): CalibratedVariety {
  const variety = varietyByName.get(normalizeSearchText(name));
  if (!variety)
    throw new Error(`Unknown variety "${name}". Use an id such as merlot or pinot-noir.`);
  return variety;
}
