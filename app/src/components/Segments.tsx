import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, MIN_TOUCH_SIZE, palette } from '../theme';
import type { ChoiceProps } from './Chips';

const FONT_STYLE = {
  fontFamily: fonts.semibold,
  fontWeight: 'normal',
  fontSize: 13,
  color: palette.foregroundMuted,
} as const;

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="group" aria-label={label}>
      <SegmentedControl
        appearance="light"
        values={options.map((option) => option.label)}
        selectedIndex={options.findIndex((option) => option.value === value)}
        onChange={({ nativeEvent }) => onChange(options[nativeEvent.selectedSegmentIndex].value)}
        backgroundColor={palette.outlineFaint}
        tintColor={palette.surface}
        fontStyle={FONT_STYLE}
        activeFontStyle={{ ...FONT_STYLE, color: palette.brandStrong }}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { height: MIN_TOUCH_SIZE },
});
