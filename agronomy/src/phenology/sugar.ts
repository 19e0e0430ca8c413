import type { SugarEstimate } from '@rowrose/contract';
import { interpolateCurve, roundToTenth, type Curve } from '../numeric.ts';
import type { RunOperation } from '../runInput.ts';

/** A linear fit to the OIV refractometry table, within 0.03 °Brix from 18 to 24 °Brix. */
function convertToBrix(sugarGramsPerLitre: number): number {
  return (sugarGramsPerLitre + 35.8) / 11.39;
}

/** Parker et al. 2020, never extrapolated. A Brix reading on a logged harvest takes precedence. */
export function estimateSugar(
  sugarCurve: Curve,
  sugarGdd: number,
  operations: RunOperation[],
): SugarEstimate {
  const measuredBrix = operations.findLast(
    ({ type, harvestBrix }) => type === 'harvest' && harvestBrix !== null,
  )?.harvestBrix;
  if (measuredBrix) return { brix: measuredBrix, basis: 'measured' };

  const brix = roundToTenth(convertToBrix(interpolateCurve(sugarCurve, sugarGdd)));
  if (sugarGdd < sugarCurve[0][0]) return { brix, basis: 'below' };
  if (sugarGdd > sugarCurve[sugarCurve.length - 1][0]) return { brix, basis: 'above' };
  return { brix, basis: 'interpolated' };
}
