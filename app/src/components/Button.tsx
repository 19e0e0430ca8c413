import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { brandGradient, palette, radii, space, tones } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: 'primary' | 'secondary' | 'danger' | 'text';
  isBusy?: boolean;
}

const LABEL_COLORS = {
  primary: palette.surface,
  secondary: palette.brandStrong,
  danger: tones.critical.text,
  text: palette.brandStrong,
};

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isBusy = false,
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[variant];
  const content = (
    <View style={[styles.content, styles[variant]]}>
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText variant={variant === 'text' ? 'label' : 'bodyStrong'} color={color} isCentred>
        {label}
      </AppText>
    </View>
  );
  return (
    <Touchable aria-label={label} aria-busy={isBusy} disabled={isBusy} onPress={() => onPress()}>
      {variant === 'primary' ? (
        <LinearGradient colors={brandGradient} style={styles.gradient}>
          {content}
        </LinearGradient>
      ) : (
        content
      )}
    </Touchable>
  );
}

export function IconButton({ label, icon, onPress }: Required<ButtonAction>): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.iconButton} onPress={() => onPress()}>
      <Icon name={icon} size="card" color={palette.foreground} />
    </Touchable>
  );
}

const blockPadding = { minHeight: 48, paddingHorizontal: space.md, paddingVertical: space.sm };
const outlinedBlock = {
  ...blockPadding,
  borderWidth: 1.5,
  borderRadius: radii.md,
  backgroundColor: palette.surface,
};

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  gradient: { borderRadius: radii.md },
  primary: blockPadding,
  secondary: { ...outlinedBlock, borderColor: palette.outline },
  danger: { ...outlinedBlock, borderColor: tones.critical.outline },
  text: { gap: space.xs },
  iconButton: { alignItems: 'center' },
});
