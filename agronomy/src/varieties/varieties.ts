import type { Calibration, Variety } from '@rowrose/contract';
import type { PhenologyParams } from './phenologyParams.ts';
import varietyTable from './varietyTable.json';

export interface CalibratedVariety extends Variety {
  phenology_params: PhenologyParams;
}

/**
 * Thresholds in degree-days, base 0 °C. Flowering and veraison are from Parker et al. 2013 and sugar
 * from Parker et al. 2020 where published. The rest are fitted to the Davis, Prosser and Remich records.
 */
interface VarietyRow {
  id: string;
  name: string;
  calibration: Calibration;
  synonyms?: string[];
  budburst?: number;
  flowering?: number;
  veraison?: number;
  sugar?: PhenologyParams['sugar_curve'];
}

// Estimates for a missing threshold: the medians of the table.
const MEDIAN_BUDBURST_GDD = 540;
const MEDIAN_FLOWERING_GDD = 1_237;
const MEDIAN_VERAISON_GDD = 2_575;
// Estimate: the mean offset from the veraison threshold among the 8 varieties with a full curve.
const SUGAR_CURVE_AFTER_VERAISON: PhenologyParams['sugar_curve'] = [
  [100, 170],
  [156, 180],
  [221, 190],
  [293, 200],
  [338, 210],
  [398, 220],
];

function createVariety(row: VarietyRow): CalibratedVariety {
  const veraisonGdd = row.veraison ?? MEDIAN_VERAISON_GDD;
  return {
    id: row.id,
    name: row.name,
    synonyms: row.synonyms ?? [],
    calibration: row.calibration,
    phenology_params: {
      base_c: 0,
      budburst_start_month: 2,
      budburst_gdd: row.budburst ?? MEDIAN_BUDBURST_GDD,
      flowering_start_month: 3,
      flowering_gdd: row.flowering ?? MEDIAN_FLOWERING_GDD,
      veraison_gdd: veraisonGdd,
      sugar_start_month: 4,
      sugar_curve:
        row.sugar ??
        SUGAR_CURVE_AFTER_VERAISON.map(([offsetGdd, sugar]) => [veraisonGdd + offsetGdd, sugar]),
    },
  };
}

export const VARIETIES: CalibratedVariety[] = (varietyTable as VarietyRow[]).map(createVariety);
