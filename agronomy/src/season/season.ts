import type { DataGapReason } from '@rowrose/contract';
import type { SeasonGrid } from './seasonGrid.ts';

// Throughout the engine, `hour` and `day` are indexes into these series, and NaN marks unknown.

export interface SeasonHours {
  count: number;
  /** Gaps of up to 3 h in `tempC` and `rhPct` are interpolated. */
  tempC: Float64Array;
  rhPct: Float64Array;
  /** Includes rain gauge corrections. */
  rainMm: Float64Array;
  windMs: Float64Array;
  /** `LEAF_WET`, `LEAF_DRY` or `LEAF_UNKNOWN`. */
  leafState: Uint8Array;
}

export interface SeasonDays {
  count: number;
  minTempC: Float64Array;
  maxTempC: Float64Array;
  /** Mean of the hourly temperatures. */
  meanTempC: Float64Array;
  rainMm: Float64Array;
  wetHourCount: Float64Array;
}

/** The half-open range `[start, end)` of hour or day indexes. */
export interface IndexRange {
  start: number;
  end: number;
}

/** A run's weather from the season's first day to 7 days after today, prepared once for all models. */
export interface Season {
  grid: SeasonGrid;
  hours: SeasonHours;
  days: SeasonDays;
  /** `days.meanTempC` without gaps, extended by the cosine climate to the end of the grid. */
  projectedMeanTempC: Float64Array;
  currentHour: number;
  today: number;
  /** The hours that set a disease's value: 24 h back to 72 h ahead. */
  valueHours: IndexRange;
  /** The day indexes of every chart series: 7 days back to 7 days ahead. */
  chartDays: number[];
  /** Set if the data is stale, or incomplete within `valueHours`. */
  dataGap: DataGapReason | null;
  isLeafWetnessEstimated: boolean;
}
