import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { palette, radii, space } from '../theme';
import type { Option } from '../utils/collections';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends ButtonAction {
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  onPress,
  role = 'button',
  isSelected = false,
}: ChipProps): ReactNode {
  const color = isSelected ? palette.surface : palette.foreground;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size="inline" color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

export interface ChoiceProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice filter that scrolls to the screen's edges. */
export function ChipFilter<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.options}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: radii.pill,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.brandStrong, backgroundColor: palette.brandStrong },
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  options: { gap: space.sm, paddingHorizontal: space.lg },
});
