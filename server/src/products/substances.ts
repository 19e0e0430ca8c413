import {
  normalizeSearchText,
  type Mobility,
  type Product,
  type TargetProtection,
} from '@rowrose/contract';
import substanceTable from './substanceTable.json';

/** Persistence and rainfastness are estimates, mostly by chemical class; no register states them. */
export interface Substance {
  name: string;
  french_names: string[];
  function: string;
  mode_of_action: string;
  mobility: Mobility | null;
  targets: string[];
  persistence_days: number | null;
  rainfastness_mm: number | null;
}

type SubstanceTraits = Pick<
  Product,
  'mobility' | 'mode_of_action' | 'protection' | 'persistence_days' | 'rainfastness_mm'
>;

const MOBILITIES_BY_REACH: Mobility[] = ['systemic', 'translaminar', 'contact'];

const substanceByName = new Map(
  (substanceTable as Substance[]).flatMap((substance) =>
    [substance.name, ...substance.french_names].map(
      (name) => [normalizeSearchText(name), substance] as const,
    ),
  ),
);

/** Looks up a substance by its English or French name. */
export function findSubstance(name: string): Substance | undefined {
  return substanceByName.get(normalizeSearchText(name));
}

export function listDistinct<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}

/** A mixture protects a target like its most persistent substance that acts on that target. */
function deriveProtection(substances: Substance[], target: string): TargetProtection[] {
  return substances
    .filter(({ targets }) => targets.includes(target))
    .flatMap(({ persistence_days, rainfastness_mm }) =>
      persistence_days ? { target, persistence_days, rainfastness_mm } : [],
    )
    .sort((a, b) => b.persistence_days - a.persistence_days)
    .slice(0, 1);
}

/** The product-level persistence and rainfastness are those of the least protected target. */
export function deriveTraits(substances: Substance[], targets: string[]): SubstanceTraits {
  const protection = targets.flatMap((target) => deriveProtection(substances, target));
  const shortest = protection.toSorted((a, b) => a.persistence_days - b.persistence_days).at(0);
  return {
    mobility:
      MOBILITIES_BY_REACH.find((mobility) =>
        substances.some((substance) => substance.mobility === mobility),
      ) ?? null,
    mode_of_action: listDistinct(
      substances.map(({ mode_of_action }) => mode_of_action).filter(Boolean),
    ).join(' + '),
    protection,
    persistence_days: shortest?.persistence_days ?? null,
    rainfastness_mm: shortest?.rainfastness_mm ?? null,
  };
}
