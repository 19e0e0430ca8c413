import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, tones, type Tone } from '../../theme';

export function ProgressBar({
  label,
  fraction,
  tone,
}: {
  label: string;
  fraction: number;
  tone: Tone;
}): ReactNode {
  const percent = Math.round(100 * Math.min(1, fraction));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].mark }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radii.pill, backgroundColor: palette.track },
  fill: { flex: 1, borderRadius: radii.pill },
});
