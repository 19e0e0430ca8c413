import type { RestReason } from '@rowrose/contract';
import { SUM_TOLERANCE } from '../numeric.ts';
import type { RunInput } from '../runInput.ts';
import { getDayIndex, getMonthStartDay, type SeasonGrid } from '../season/seasonGrid.ts';
import { BBCH_BUDBURST } from './stageThresholds.ts';

/** The phenology model's result in the form that the other models read. */
export interface CropCalendar {
  bbchByDay: Uint8Array;
  /** The first day on which the vineyard counts as harvested. */
  harvestDay: number;
}

const WHOLE_AREA_FRACTION = 0.9;
/** November in the north, May in the south. Modelled BBCH 89 can be weeks early, so it is unused. */
const DEFAULT_POST_HARVEST_MONTH = 11;

export function isWholeArea(areaHa: number, vineyardAreaHa: number): boolean {
  return areaHa / vineyardAreaHa >= WHOLE_AREA_FRACTION - SUM_TOLERANCE;
}

export function findHarvestDay({ operations, vineyard }: RunInput, grid: SeasonGrid): number {
  let harvestedHa = 0;
  for (const operation of operations) {
    if (operation.type !== 'harvest') continue;
    harvestedHa += operation.areaHa;
    if (isWholeArea(harvestedHa, vineyard.areaHa)) return getDayIndex(grid, operation.date);
  }
  return getMonthStartDay(grid, DEFAULT_POST_HARVEST_MONTH);
}

/** `day` lies between budburst and harvest. */
export function isGrowingDay(calendar: CropCalendar, day: number): boolean {
  return calendar.bbchByDay[day] >= BBCH_BUDBURST && day < calendar.harvestDay;
}

/** The reason for a model that is inactive on `day`. */
export function createRestReason(calendar: CropCalendar, day: number): RestReason {
  if (day >= calendar.harvestDay) return { code: 'at_rest', cause: 'harvested' };
  return { code: 'at_rest', cause: isGrowingDay(calendar, day) ? 'resistant_stage' : 'dormant' };
}
