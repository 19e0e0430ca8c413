import {
  capitalizeText,
  countDaysBetween,
  formatRelativeDay,
  formatWeekdayInitial,
  getLocalDate,
  type TimeContext,
} from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { fonts, palette, space } from '../../theme';
import { AppText } from '../AppText';
import {
  ChartLabel,
  ChartPanel,
  PANEL_TITLE_HEIGHT,
  type ChartSeries,
  type DayAxis,
} from './ChartPanel';

interface DayChartProps {
  label: string;
  /** Consecutive dates. */
  dates: string[];
  seriesList: ChartSeries[];
  context: TimeContext;
  /** The read-out of one day, without its date. */
  describeDay: (dayIndex: number) => string;
}

const AXIS_WIDTH = 30;
const TOP_LABEL_HEIGHT = 10;
const DATE_AXIS_HEIGHT = 32;
const MIN_DATE_LABEL_WIDTH = 16;
const FORECAST_LABEL_WIDTH = 70;

function DateLabels({
  dates,
  axis,
  todayIndex,
  top,
}: {
  dates: string[];
  axis: DayAxis;
  todayIndex: number;
  top: number;
}): ReactNode {
  const labelInterval = Math.ceil(MIN_DATE_LABEL_WIDTH / axis.dayWidth);
  return dates.map((date, index) => {
    if ((index - todayIndex) % labelInterval !== 0) return null;
    const labelProps = {
      x: axis.getX(index),
      textAnchor: 'middle',
      fontFamily: index === todayIndex ? fonts.bold : fonts.regular,
    } as const;
    return (
      <G key={date}>
        <ChartLabel {...labelProps} y={top + 15}>
          {formatWeekdayInitial(date)}
        </ChartLabel>
        <ChartLabel {...labelProps} y={top + 28}>
          {Number(date.slice(-2))}
        </ChartLabel>
      </G>
    );
  });
}

/** Stacked daily series over one date axis, with a "now" line, a shaded forecast and a read-out on touch. */
export function DayChart({
  label,
  dates,
  seriesList,
  context,
  describeDay,
}: DayChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const dayWidth = (width - AXIS_WIDTH) / dates.length;
  const axis: DayAxis = {
    left: AXIS_WIDTH,
    right: width,
    dayWidth,
    getX: (dayIndex) => AXIS_WIDTH + (dayIndex + 0.5) * dayWidth,
  };
  const getPanelTop = (seriesIndex: number): number =>
    seriesList
      .slice(0, seriesIndex)
      .reduce((top, { height }) => top + PANEL_TITLE_HEIGHT + height, TOP_LABEL_HEIGHT);
  const plotBottom = getPanelTop(seriesList.length);
  const plotBand = { y: TOP_LABEL_HEIGHT + 4, height: plotBottom - TOP_LABEL_HEIGHT - 4 };

  // In an old cache, today can lie beyond the last date.
  const todayIndex = countDaysBetween(dates[0], getLocalDate(context.nowMs, context.timeZone));
  const nowX = axis.getX(todayIndex);
  const selectedIndex = Math.max(0, Math.min(dates.length - 1, touchedIndex ?? todayIndex));
  const formatReadOut = (dayIndex: number): string =>
    `${capitalizeText(formatRelativeDay(dates[dayIndex], context))}: ${describeDay(dayIndex)}`;
  const selectTouchedDay = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedIndex(Math.floor((nativeEvent.locationX - AXIS_WIDTH) / dayWidth));

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={`${label}. ${dates.map((_, dayIndex) => formatReadOut(dayIndex)).join('. ')}`}
        style={[styles.plot, { height: plotBottom + DATE_AXIS_HEIGHT }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedDay}
        onResponderMove={selectTouchedDay}
      >
        {width > AXIS_WIDTH && (
          <Svg width={width} height={plotBottom + DATE_AXIS_HEIGHT}>
            <Rect
              {...plotBand}
              x={nowX}
              width={Math.max(0, width - nowX)}
              fill={palette.forecastShade}
            />
            {touchedIndex !== null && (
              <Rect
                {...plotBand}
                x={axis.getX(selectedIndex - 0.5)}
                width={dayWidth}
                rx={4}
                fill={palette.outline}
              />
            )}
            <Line
              x1={nowX}
              x2={nowX}
              y1={plotBand.y}
              y2={plotBottom}
              stroke={palette.foreground}
              strokeOpacity={0.7}
            />
            <ChartLabel x={nowX} y={TOP_LABEL_HEIGHT} textAnchor="middle" fontFamily={fonts.bold}>
              Now
            </ChartLabel>
            {width - nowX > FORECAST_LABEL_WIDTH && (
              <ChartLabel x={width} y={TOP_LABEL_HEIGHT} textAnchor="end">
                Forecast
              </ChartLabel>
            )}
            {seriesList.map((series, index) => (
              <ChartPanel key={series.title} series={series} axis={axis} top={getPanelTop(index)} />
            ))}
            <DateLabels dates={dates} axis={axis} todayIndex={todayIndex} top={plotBottom} />
          </Svg>
        )}
      </View>
      <AppText variant="secondary" style={styles.readOut}>
        {formatReadOut(selectedIndex)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, which must be the plot and not a mark within it.
  plot: { pointerEvents: 'box-only' },
  readOut: { marginTop: space.xs },
});
