import {
  roundNumber,
  joinParts,
  normalizeSearchText,
  type DoseUnit,
  type Product,
} from '@rowrose/contract';
import { createProduct } from './createProduct.ts';
import starterProductTable from './starterProductTable.json';
import { deriveTraits, findSubstance, listDistinct } from './substances.ts';

/**
 * From the professional vine products of E-Phy (ANSES, edition 2025-09-23): the most common
 * formulation and concentration per set of substances, and the median of their maximum doses.
 */
interface StarterRow {
  substances: string[];
  formulation: string;
  concentration: string;
  max_dose: number;
  max_dose_unit: DoseUnit;
}

/** Percent by mass, as fertiliser labels state it. */
interface FertiliserGrade {
  name: string;
  n?: number;
  p2o5?: number;
  k2o?: number;
}

// Molar mass ratios.
const P2O5_PER_P = 2.291;
const K2O_PER_K = 1.205;

// Estimates: the usual commercial grades.
const FERTILISER_GRADES: FertiliserGrade[] = [
  { name: 'Urea', n: 46 },
  { name: 'Calcium ammonium nitrate', n: 27 },
  { name: 'Ammonium sulphate', n: 21 },
  { name: 'Triple superphosphate', p2o5: 46 },
  { name: 'Potassium sulphate', k2o: 50 },
  { name: 'Potassium nitrate', n: 13, k2o: 46 },
  { name: 'NPK 15-15-15', n: 15, p2o5: 15, k2o: 15 },
];

function createStarterId(name: string): string {
  return `generic-${normalizeSearchText(name)
    .match(/[a-z0-9]+/g)
    ?.join('-')}`;
}

function createPlantProtectionProduct({ substances: names, ...labelFields }: StarterRow): Product {
  const name = names.join(' + ');
  const substances = names.flatMap((substanceName) => findSubstance(substanceName) ?? []);
  const functions = listDistinct(substances.map((substance) => substance.function));
  const targets = listDistinct(substances.flatMap((substance) => substance.targets));
  return createProduct({
    id: createStarterId(name),
    source: 'starter',
    name,
    category: functions.includes('herbicide') ? 'herbicide' : 'protection',
    functions,
    active_substances: names,
    targets,
    ...labelFields,
    ...deriveTraits(substances, targets),
  });
}

function createFertiliser({ name, n = 0, p2o5 = 0, k2o = 0 }: FertiliserGrade): Product {
  return createProduct({
    id: createStarterId(name),
    source: 'starter',
    name,
    category: 'fertiliser',
    functions: ['fertiliser'],
    formulation: 'Granules',
    concentration: joinParts(
      [n > 0 && `${n} % N`, p2o5 > 0 && `${p2o5} % P₂O₅`, k2o > 0 && `${k2o} % K₂O`],
      ' + ',
    ),
    n_pct: n,
    p_pct: roundNumber(p2o5 / P2O5_PER_P, 1),
    k_pct: roundNumber(k2o / K2O_PER_K, 1),
  });
}

/** Generic products of EU-approved substances, with no brand or authorisation number. */
export const STARTER_PRODUCTS: Product[] = [
  ...(starterProductTable as StarterRow[]).map(createPlantProtectionProduct),
  ...FERTILISER_GRADES.map(createFertiliser),
];
