import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ROSE_PATH, ROSE_STROKE_WIDTH, ROSE_VIEW_BOX } from '../assets/rosePath';
import { brandGradient, palette, radii, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TileProps {
  size: number;
  borderRadius: number;
  children: ReactNode;
}

function GradientTile({ size, borderRadius, children }: TileProps): ReactNode {
  return (
    <LinearGradient
      aria-hidden
      colors={brandGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.centred, { width: size, height: size, borderRadius }]}
    >
      {children}
    </LinearGradient>
  );
}

export function getInitials(name: string, count: number): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, count)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function Logo({ size = 40 }: { size?: number }): ReactNode {
  return (
    <GradientTile size={size} borderRadius={size * 0.3}>
      <Svg width={size * 0.74} height={size * 0.74} viewBox={ROSE_VIEW_BOX}>
        <Path
          d={ROSE_PATH}
          fill="none"
          stroke={palette.surface}
          strokeWidth={ROSE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </GradientTile>
  );
}

export function PersonAvatar({ name }: { name: string }): ReactNode {
  return (
    <GradientTile size={42} borderRadius={radii.pill}>
      <AppText variant="label" color={palette.surface} allowFontScaling={false}>
        {getInitials(name, 2)}
      </AppText>
    </GradientTile>
  );
}

export function InitialTile({ name }: { name: string }): ReactNode {
  return (
    <GradientTile size={52} borderRadius={radii.md}>
      <AppText variant="title" color={palette.surface} allowFontScaling={false}>
        {getInitials(name, 1)}
      </AppText>
    </GradientTile>
  );
}

export function IconCircle({ icon, tone }: { icon: IconName; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.centred, styles.circle, tone && { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size="card" color={tone ? tones[tone].text : palette.brandStrong} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 44,
    height: 44,
    borderRadius: radii.pill,
    backgroundColor: palette.outlineFaint,
  },
});
