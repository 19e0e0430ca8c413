import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, TONE_ICONS, type IconName } from './Icon';
import { Row } from './layout';

export const TONE_LABELS: Record<Tone, string> = {
  critical: 'Critical',
  warning: 'Warning',
  info: 'Info',
  low: 'Low',
  unknown: 'Unknown',
};

export interface BadgeProps {
  tone: Tone;
  label?: string;
  icon?: IconName;
}

export function Badge({
  tone,
  label = TONE_LABELS[tone],
  icon = TONE_ICONS[tone],
}: BadgeProps): ReactNode {
  const { text, tint } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint }]}>
      <Icon name={icon} size="inline" color={text} />
      <AppText variant="captionStrong" color={text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
});
