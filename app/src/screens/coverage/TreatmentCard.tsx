import {
  addDays,
  capitalizeText,
  formatCount,
  formatProtectionOutcome,
  formatQuantity,
  formatRelativeDay,
  formatTarget,
  getLocalDate,
  isPast,
  joinParts,
  type TreatmentCurve,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { createCoverSeries } from '../../components/charts/chartSeries';
import { DayChart } from '../../components/charts/DayChart';
import { Gauge } from '../../components/charts/Gauge';
import { IconLine, ListRow } from '../../components/rows';
import { palette } from '../../theme';
import { useDashboard } from '../dashboard/dashboardContext';

export function TreatmentCard({ curve }: { curve: TreatmentCurve }): ReactNode {
  const { context } = useDashboard();
  const { protection_end: end, daily_coverage, rainfastness_mm } = curve;
  const dates = daily_coverage.map((_, ageDays) => addDays(end.spray_date, ageDays));
  const washOffDates = new Set(
    curve.wash_off_times.map((time) => getLocalDate(Date.parse(time), context.timeZone)),
  );
  const markers = [...washOffDates].map((date) => ({
    index: dates.indexOf(date),
    label: 'Wash-off',
    color: palette.rain,
  }));
  const hasEnded = isPast(end.time, context);
  const rainLimit =
    rainfastness_mm !== null &&
    `or ${formatQuantity(rainfastness_mm, 'mm', context.units)} of rain`;
  return (
    <Card>
      <ListRow
        title={end.product_name}
        subtitle={`${capitalizeText(formatRelativeDay(end.spray_date, context))} · ${formatQuantity(curve.area_ha, 'ha', context.units)}`}
        trailing={
          <Gauge
            value={curve.coverage}
            tone={hasEnded ? 'warning' : 'low'}
            width={76}
            label="Cover"
          />
        }
      />
      <IconLine
        icon={hasEnded ? 'shield-outline' : 'shield-checkmark-outline'}
        variant="label"
        text={`It ${formatProtectionOutcome(end, context)}`}
      />
      <IconLine icon="medkit-outline" text={curve.targets.map(formatTarget).join(', ')} />
      <IconLine
        icon="hourglass-outline"
        text={joinParts([
          'Lasts an estimated',
          formatCount(curve.persistence_days, 'day'),
          rainLimit,
        ])}
      />
      <DayChart
        label={`Cover of ${end.product_name}`}
        dates={dates}
        seriesList={[createCoverSeries(daily_coverage, markers)]}
        context={context}
        describeDay={(dayIndex) =>
          joinParts(
            [
              `cover ${daily_coverage[dayIndex].toFixed(2)}`,
              washOffDates.has(dates[dayIndex]) && 'heavy rain halves it',
            ],
            ', ',
          )
        }
      />
    </Card>
  );
}
