import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { inputBox, inputText, space } from '../../theme';
import type { ChoiceProps } from '../Chips';
import { PickerButton } from './PickerButton';

/** The iOS picker is a tall wheel, so it stays collapsed behind a button until it is needed. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      style={styles.picker}
      itemStyle={inputText}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  if (Platform.OS !== 'ios') return <View style={styles.box}>{picker}</View>;

  const text = options.find((option) => option.value === value)?.label ?? '';
  return (
    <View>
      <PickerButton
        label={label}
        text={text}
        icon={isExpanded ? 'chevron-up-outline' : 'chevron-down-outline'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && picker}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...inputBox, justifyContent: 'center', paddingHorizontal: space.sm },
  picker: { ...inputText, minHeight: 46, borderWidth: 0, backgroundColor: 'transparent' },
});
