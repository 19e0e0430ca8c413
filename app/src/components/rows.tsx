import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { MIN_TOUCH_SIZE, palette } from '../theme';
import { AppText, type AppTextProps } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Touchable } from './Touchable';

interface IconLineProps extends Pick<AppTextProps, 'variant' | 'color'> {
  icon: IconName;
  text: string;
}

export function IconLine({ icon, text, variant = 'secondary', color }: IconLineProps): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={variant === 'title' ? 'card' : 'action'} color={color} />
      <AppText variant={variant} color={color}>
        {text}
      </AppText>
    </Row>
  );
}

interface RowText {
  title: string;
  subtitle?: string;
}

interface ListRowProps extends RowText {
  icon?: IconName;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  /** Beside the title, or below it when they do not fit on one line. */
  badge?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  badge,
  trailing,
  children,
}: ListRowProps): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      {icon ? <Icon name={icon} size="card" /> : leading}
      <Column isFlexible>
        <Row gap="xs" justify="space-between" canWrap>
          <AppText variant="bodyStrong">{title}</AppText>
          {badge}
        </Row>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

export function LinkRow({
  onPress,
  ...rowProps
}: ListRowProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <ListRow
        {...rowProps}
        trailing={<Icon name="chevron-forward-outline" color={palette.foreground} />}
      />
    </Touchable>
  );
}

interface ToggleRowProps extends RowText {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...text }: ToggleRowProps): ReactNode {
  const trackColor = { false: palette.inputOutline, true: palette.brandStrong };
  return (
    <ListRow
      {...text}
      trailing={
        <Switch
          aria-label={text.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={palette.surface}
        />
      }
    />
  );
}

const CHOICE_ICONS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on-outline', off: 'radio-button-off-outline' },
} as const;

export function ChoiceRow({
  role,
  isOn,
  onChange,
  ...text
}: ToggleRowProps & { role: 'checkbox' | 'radio' }): ReactNode {
  const icon = CHOICE_ICONS[role][isOn ? 'on' : 'off'];
  return (
    <Touchable role={role} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow {...text} leading={<Icon name={icon} size="card" color={palette.brandStrong} />} />
    </Touchable>
  );
}

/** Renders nothing for an empty `value`. */
export function FactRow({
  label,
  value,
}: {
  label: string;
  value: string | false | null;
}): ReactNode {
  if (!value) return null;
  return (
    <Row gap="lg" align="flex-start">
      <AppText variant="secondary" style={styles.factLabel}>
        {label}
      </AppText>
      <AppText variant="label" style={styles.factValue}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  factLabel: { maxWidth: '58%' },
  factValue: { flex: 1, textAlign: 'right' },
});
