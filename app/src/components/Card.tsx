import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cardShadow, palette, radii, space, tones, type Tone } from '../theme';
import { Heading } from './AppText';

interface CardProps {
  title?: string;
  /** Fades the card from this tone's tint to white. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, tone, style, children }: CardProps): ReactNode {
  const content = (
    <>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </>
  );
  if (!tone) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <LinearGradient
      colors={[tones[tone].tint, palette.surface]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, { borderColor: tones[tone].outline }, style]}
    >
      {content}
    </LinearGradient>
  );
}

/** A tinted area within a card. */
export function InsetBox({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderWidth: 1.5,
    borderColor: palette.outlineFaint,
    borderRadius: radii.lg,
    backgroundColor: palette.surface,
    ...cardShadow,
  },
  inset: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: palette.outlineFaint,
  },
});
