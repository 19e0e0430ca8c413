import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button, IconButton, type ButtonAction } from './Button';
import { Icon, TONE_ICONS, type IconName } from './Icon';
import { Row } from './layout';

export interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: ButtonAction;
  onDismiss?: () => void;
}

export function Notice({
  tone,
  message,
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
}: NoticeProps): ReactNode {
  const { text, tint } = tones[tone];
  return (
    <Row aria-live="polite" style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={icon} color={text} />
      <AppText variant="secondary" color={text} style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" {...action} />}
      {onDismiss && <IconButton label="Dismiss" icon="close-outline" onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radii.md },
  message: { flex: 1, paddingVertical: space.sm },
});
