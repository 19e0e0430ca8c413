import { formatNumber } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { Circle, G, Line, Path, Rect, Text, type TextProps } from 'react-native-svg';
import { fonts, palette } from '../../theme';

/** One quantity of a `DayChart`, with its own vertical axis. */
export interface ChartSeries {
  /** The name with its unit. */
  title: string;
  kind: 'bars' | 'line' | 'area';
  height: number;
  /** One per day. Null is unknown. */
  values: (number | null)[];
  color: string;
  /** Overrides `color` per bar. */
  barColors?: string[];
  /** Ascending axis ticks. The first and last bound the axis. */
  ticks: number[];
  markers?: { index: number; label: string; color: string }[];
}

export interface DayAxis {
  left: number;
  right: number;
  dayWidth: number;
  getX: (dayIndex: number) => number;
}

export const PANEL_TITLE_HEIGHT = 30;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 14;
const MAX_MARKER_LABEL_LENGTH = 18;

export function ChartLabel(props: TextProps): ReactNode {
  return (
    <Text fontFamily={fonts.regular} fontSize={11} fill={palette.foregroundMuted} {...props} />
  );
}

function truncateLabel(label: string): string {
  return label.length > MAX_MARKER_LABEL_LENGTH
    ? `${label.slice(0, MAX_MARKER_LABEL_LENGTH - 1)}…`
    : label;
}

interface MarksProps {
  series: ChartSeries;
  axis: DayAxis;
  bottom: number;
  getY: (value: number) => number;
}

function Bars({ series, axis, bottom, getY }: MarksProps): ReactNode {
  const width = Math.min(MAX_BAR_WIDTH, axis.dayWidth * 0.7);
  return series.values.map((value, index) => {
    // With per-bar colours, a zero keeps a minimal bar, since its colour carries the level.
    if (value === null || (value === 0 && !series.barColors)) return null;
    const height = Math.max(MIN_BAR_HEIGHT, bottom - getY(value));
    return (
      <Rect
        key={index}
        x={axis.getX(index) - width / 2}
        y={bottom - height}
        width={width}
        height={height}
        rx={2}
        fill={series.barColors?.[index] ?? series.color}
      />
    );
  });
}

function Curve({ series: { kind, values, color }, axis, bottom, getY }: MarksProps): ReactNode {
  const segments = values.map((value, index) => {
    const command = index === 0 || values[index - 1] === null ? 'M' : 'L';
    return value === null ? '' : `${command}${axis.getX(index)} ${getY(value)}`;
  });
  const path = segments.join('');
  return (
    <>
      {kind === 'area' && (
        <Path d={`${path}V${bottom}H${axis.getX(0)}Z`} fill={color} fillOpacity={0.18} />
      )}
      <Path d={path} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
    </>
  );
}

/** Only the last marker is labelled, since neighbouring labels would overlap. */
function Markers({ series: { markers = [], values }, axis, getY }: MarksProps): ReactNode {
  return markers.map((marker) => {
    const x = axis.getX(marker.index);
    const y = getY(values[marker.index] ?? 0);
    const isNearRightEdge = marker.index > values.length * 0.6;
    const labelPosition = isNearRightEdge
      ? ({ x: x + 4, y: y - 9, textAnchor: 'end' } as const)
      : { x: x + 8, y: y - 3 };
    return (
      <G key={marker.index}>
        <Circle
          cx={x}
          cy={y}
          r={4.5}
          fill={marker.color}
          stroke={palette.surface}
          strokeWidth={1.5}
        />
        {marker === markers.at(-1) && (
          <ChartLabel {...labelPosition} fill={marker.color}>
            {truncateLabel(marker.label)}
          </ChartLabel>
        )}
      </G>
    );
  });
}

export function ChartPanel({
  series,
  axis,
  top,
}: {
  series: ChartSeries;
  axis: DayAxis;
  top: number;
}): ReactNode {
  const { ticks, height } = series;
  const bottom = top + PANEL_TITLE_HEIGHT + height;
  const getY = (value: number): number =>
    bottom - (height * (value - ticks[0])) / (ticks[ticks.length - 1] - ticks[0]);
  const marksProps = { series, axis, bottom, getY };
  return (
    <G>
      <ChartLabel x={0} y={top + PANEL_TITLE_HEIGHT - 11} fontFamily={fonts.semibold}>
        {series.title}
      </ChartLabel>
      {ticks.map((tick, index) => (
        <G key={tick}>
          <Line
            x1={axis.left}
            x2={axis.right}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={palette.inputOutline}
            strokeOpacity={0.45}
            strokeDasharray={index === 0 ? undefined : '2 3'}
          />
          <ChartLabel x={axis.left - 4} y={getY(tick) + 3} fontSize={10} textAnchor="end">
            {formatNumber(tick, 2)}
          </ChartLabel>
        </G>
      ))}
      {series.kind === 'bars' ? <Bars {...marksProps} /> : <Curve {...marksProps} />}
      {series.values.map(
        (value, index) =>
          value === null && (
            <ChartLabel key={index} x={axis.getX(index)} y={bottom - 4} textAnchor="middle">
              ?
            </ChartLabel>
          ),
      )}
      <Markers {...marksProps} />
    </G>
  );
}
