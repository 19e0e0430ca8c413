import type { IndicatorResult, NutrientAmounts } from '@rowrose/contract';
import type { ModelContext } from '../modelContext.ts';
import { roundToTenth } from '../numeric.ts';
import { sumOperationsByDay } from './dailyInputs.ts';
import { createIndicatorResult } from './indicatorResult.ts';

type Nutrient = keyof NutrientAmounts;

// Removed in the fruit (A. Teubes, grapevine nutrition).
const REMOVAL_KG_PER_T: NutrientAmounts = { n: 1.39, p: 0.25, k: 1.98 };

// Estimates.
const DEFAULT_YIELD_T_HA = 10;
const PEAK_UPTAKE_WEIGHT = 0.5;
const OFF_PEAK_WEIGHT = 0.25;

function isPeakUptakeStage(bbch: number): boolean {
  return bbch >= 15 && bbch <= 57;
}

function mapNutrients<Value>(getValue: (nutrient: Nutrient) => Value): Record<Nutrient, Value> {
  return { n: getValue('n'), p: getValue('p'), k: getValue('k') };
}

/** The season's running total by day. Products carry no density, so a litre counts as 1 kg. */
function accumulateSupplyKgHa(context: ModelContext, nutrient: Nutrient): Float64Array {
  const contentKey = `${nutrient}_pct` as const;
  const supplyKgHa = sumOperationsByDay(context, ({ products }) =>
    products.reduce(
      (sum, product) => sum + ((product.amountPerHa ?? 0) * (product[contentKey] ?? 0)) / 100,
      0,
    ),
  );
  for (let day = 1; day < supplyKgHa.length; day++) supplyKgHa[day] += supplyKgHa[day - 1];
  return supplyKgHa;
}

export function runNutrients(context: ModelContext): IndicatorResult {
  const { today } = context.season;
  const { bbchByDay } = context.calendar;
  const yieldTHa = context.input.vineyard.expectedYieldTHa ?? DEFAULT_YIELD_T_HA;
  const needKgHa = mapNutrients((nutrient) => REMOVAL_KG_PER_T[nutrient] * yieldTHa);
  const supplyKgHa = mapNutrients((nutrient) => accumulateSupplyKgHa(context, nutrient));
  const getDayScore = (day: number): number => {
    const weight = isPeakUptakeStage(bbchByDay[day]) ? PEAK_UPTAKE_WEIGHT : OFF_PEAK_WEIGHT;
    return weight * Math.max(0, 1 - supplyKgHa.n[day] / needKgHa.n);
  };
  return createIndicatorResult(context, {
    model: 'nutrients',
    score: getDayScore(today),
    reason: {
      code: 'nutrients',
      peak_uptake: isPeakUptakeStage(bbchByDay[today]),
      yield_t_ha: yieldTHa,
      need_kg_ha: mapNutrients((nutrient) => roundToTenth(needKgHa[nutrient])),
      supplied_kg_ha: mapNutrients((nutrient) => roundToTenth(supplyKgHa[nutrient][today])),
    },
    getDayScore,
    getDayMeasure: (day) => supplyKgHa.n[day],
  });
}
