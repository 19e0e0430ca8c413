import {
  formatCount,
  formatQuantity,
  joinParts,
  MODEL_LABELS,
  type DiseaseResult,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import type { ChartSeries } from '../../components/charts/ChartPanel';
import {
  createCoverSeries,
  createQuantitySeries,
  createRiskSeries,
  formatDayRisk,
} from '../../components/charts/chartSeries';
import { DayChart } from '../../components/charts/DayChart';
import { palette } from '../../theme';
import { useDashboard } from './dashboardContext';

export function DiseaseTimeline({
  result: { model, series, sprays },
}: {
  result: DiseaseResult;
}): ReactNode {
  const { context } = useDashboard();
  const dates = series.map(({ date }) => date);
  const sprayMarkers = sprays.map(({ date, product_name }) => ({
    index: dates.indexOf(date),
    label: product_name,
    color: palette.brandStrong,
  }));
  const seriesList: ChartSeries[] = [
    createQuantitySeries(
      {
        title: 'Rain',
        kind: 'bars',
        height: 32,
        color: palette.rain,
        values: series.map(({ rain_mm }) => rain_mm),
      },
      'mm',
      context.units,
    ),
    {
      title: 'Wet leaves (h)',
      kind: 'bars',
      height: 26,
      color: palette.wetness,
      values: series.map(({ wet_hours }) => wet_hours),
      ticks: [0, 24],
    },
    createRiskSeries(series),
    createCoverSeries(
      series.map(({ coverage }) => coverage),
      sprayMarkers,
    ),
  ];

  function describeDay(dayIndex: number): string {
    const day = series[dayIndex];
    const spray = sprays.find(({ date }) => date === day.date);
    return joinParts(
      [
        day.rain_mm === null ? 'rain unknown' : formatQuantity(day.rain_mm, 'mm', context.units),
        day.wet_hours !== null && formatCount(day.wet_hours, 'wet hour'),
        formatDayRisk(day),
        `cover ${day.coverage.toFixed(2)}`,
        spray && `sprayed with ${spray.product_name}`,
      ],
      ', ',
    );
  }

  return (
    <DayChart
      label={`${MODEL_LABELS[model]} timeline`}
      dates={dates}
      seriesList={seriesList}
      context={context}
      describeDay={describeDay}
    />
  );
}
