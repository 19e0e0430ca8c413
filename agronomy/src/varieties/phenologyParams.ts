/**
 * A variety's thresholds in degree-days, as stored in `varieties.phenology_params`.
 * A start month counts from the season's start: 1 is January in the north and July in the south.
 */
export interface PhenologyParams {
  /** Defaults to 10 °C. */
  base_c?: number;
  budburst_start_month: number;
  budburst_gdd: number;
  /** Start of the sum for both flowering and veraison. */
  flowering_start_month: number;
  flowering_gdd: number;
  veraison_gdd: number;
  sugar_start_month: number;
  /** In ascending order. */
  sugar_curve: [gdd: number, sugarGramsPerLitre: number][];
}
