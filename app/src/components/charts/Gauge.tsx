import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { fonts, palette, tones, type Tone } from '../../theme';

interface GaugeProps {
  /** From 0 to 1. */
  value: number;
  tone: Tone;
  width: number;
  /** What is measured, for screen readers. */
  label: string;
  /** Defaults to `value` with two decimals. */
  text?: string;
}

// In units of the 100 × 58 view box.
const CENTRE = 50;
const RADIUS = 43;
const VIEW_HEIGHT = 58;

function createArcPath(fraction: number): string {
  const angle = Math.PI * fraction;
  return `M${CENTRE - RADIUS} ${CENTRE}A${RADIUS} ${RADIUS} 0 0 1 ${CENTRE - RADIUS * Math.cos(angle)} ${CENTRE - RADIUS * Math.sin(angle)}`;
}

export function Gauge({
  value,
  tone,
  width,
  label,
  text = value.toFixed(2),
}: GaugeProps): ReactNode {
  const isKnown = tone !== 'unknown';
  const arcStyle = { fill: 'none', strokeWidth: 11, strokeLinecap: 'round' } as const;
  return (
    <View accessible role="img" aria-label={`${label} ${isKnown ? text : 'unknown'}`}>
      <Svg width={width} height={(width * VIEW_HEIGHT) / 100} viewBox={`0 0 100 ${VIEW_HEIGHT}`}>
        <Path {...arcStyle} d={createArcPath(1)} stroke={palette.track} />
        {isKnown && value > 0 && (
          <Path {...arcStyle} d={createArcPath(value)} stroke={tones[tone].mark} />
        )}
        <Text
          x={CENTRE}
          y={CENTRE + 3}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={24}
          fill={palette.foreground}
        >
          {isKnown ? text : '?'}
        </Text>
      </Svg>
    </View>
  );
}
