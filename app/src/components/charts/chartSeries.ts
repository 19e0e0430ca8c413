import {
  convertFromMetric,
  getUnitLabel,
  type MetricUnit,
  type RiskLevel,
  type UnitSystem,
} from '@rowrose/contract';
import { palette, tones } from '../../theme';
import type { ChartSeries } from './ChartPanel';

interface RiskDay {
  risk: number;
  level: RiskLevel;
}

/** The inner ticks are the warning and critical thresholds. */
const RISK_TICKS = [0, 0.3, 0.6, 1];

/** In metric units. Keeps a drizzle from filling the rain axis. */
const MIN_BAR_AXIS_MAXIMUM = 10;

/** Round bounds that contain all `values`. */
function computeBounds(values: number[]): number[] {
  const min = values.length > 0 ? Math.min(...values) : 0;
  const max = Math.max(min + 1, ...values);
  const step = 10 ** Math.floor(Math.log10(max - min));
  return [Math.floor(min / step) * step, Math.ceil(max / step) * step];
}

export function createRiskSeries(days: RiskDay[]): ChartSeries {
  return {
    title: 'Risk',
    kind: 'bars',
    height: 56,
    values: days.map(({ risk, level }) => (level === 'unknown' ? null : risk)),
    color: tones.low.mark,
    barColors: days.map(({ level }) => tones[level].mark),
    ticks: RISK_TICKS,
  };
}

export function formatDayRisk({ risk, level }: RiskDay): string {
  return `risk ${level === 'unknown' ? 'unknown' : risk.toFixed(2)}`;
}

export function createCoverSeries(values: number[], markers: ChartSeries['markers']): ChartSeries {
  return {
    title: 'Cover',
    kind: 'area',
    height: 56,
    values,
    color: palette.brand,
    ticks: [0, 0.5, 1],
    markers,
  };
}

/** Converts the metric `series.values` to `system`, and appends the unit to the title. */
export function createQuantitySeries(
  series: Omit<ChartSeries, 'ticks'>,
  unit: MetricUnit,
  system: UnitSystem,
): ChartSeries {
  const values = series.values.map((value) =>
    value === null ? null : convertFromMetric(value, unit, system),
  );
  const knownValues = values.filter((value) => value !== null);
  const barBounds = [0, convertFromMetric(MIN_BAR_AXIS_MAXIMUM, unit, system)];
  const ticks = computeBounds(
    series.kind === 'bars' ? [...barBounds, ...knownValues] : knownValues,
  );
  return { ...series, title: `${series.title} (${getUnitLabel(unit, system)})`, values, ticks };
}
