import { clampValue, HOURS_PER_DAY } from '../numeric.ts';
import type { Season } from '../season/season.ts';
import type { SymptomDays } from './diseaseModel.ts';

// Molitor et al. 2012, Plant Disease 96:1054. Clamping the mean to these limits is our reading.
const BLACK_ROT_INCUBATION_GDD = 175;
const BLACK_ROT_BASE_C = 6;
const BLACK_ROT_UPPER_C = 24;

// Estimate for powdery mildew and grey mould.
const FIXED_INCUBATION_DAYS = 7;

/** Rossi et al. 2008, Ecological Modelling 212:480. */
export function computeShortestDownyIncubationDays(tempC: number): number {
  return 45.1 - 3.45 * tempC + 0.073 * tempC * tempC;
}

/** Rossi et al. 2008, Ecological Modelling 212:480. */
export function computeLongestDownyIncubationDays(tempC: number): number {
  return 59.9 - 4.55 * tempC + 0.095 * tempC * tempC;
}

/** The hour in which incubation completes. Unknown and future hours take the projected daily mean. */
export function findIncubationEndHour(
  season: Season,
  infectionHour: number,
  computeIncubationDays: (tempC: number) => number,
): number {
  const { hours, grid, projectedMeanTempC } = season;
  const lastHour = grid.dayOfHour.length - 1;
  let progress = 0;
  for (let hour = infectionHour; hour < lastHour; hour++) {
    const isKnown = hour < hours.count && !Number.isNaN(hours.tempC[hour]);
    const tempC = isKnown ? hours.tempC[hour] : projectedMeanTempC[grid.dayOfHour[hour]];
    progress += 1 / (HOURS_PER_DAY * computeIncubationDays(tempC));
    if (progress >= 1) return hour;
  }
  return lastHour;
}

export function predictDownySymptomDays(season: Season, infectionHour: number): SymptomDays {
  const { dayOfHour } = season.grid;
  return {
    first:
      dayOfHour[findIncubationEndHour(season, infectionHour, computeShortestDownyIncubationDays)],
    last: dayOfHour[
      findIncubationEndHour(season, infectionHour, computeLongestDownyIncubationDays)
    ],
  };
}

export function predictBlackRotSymptomDays(
  { grid, projectedMeanTempC }: Season,
  infectionHour: number,
): SymptomDays {
  let day = grid.dayOfHour[infectionHour];
  let gdd = 0;
  while (gdd < BLACK_ROT_INCUBATION_GDD && day < projectedMeanTempC.length - 1) {
    day++;
    gdd +=
      clampValue(projectedMeanTempC[day], BLACK_ROT_BASE_C, BLACK_ROT_UPPER_C) - BLACK_ROT_BASE_C;
  }
  return { first: day, last: day };
}

export function predictFixedSymptomDays({ grid }: Season, infectionHour: number): SymptomDays {
  const day = grid.dayOfHour[infectionHour] + FIXED_INCUBATION_DAYS;
  return { first: day, last: day };
}
