import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { inputBox, inputText, MIN_TOUCH_SIZE, palette } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactNode {
  return (
    <Row style={styles.box}>
      <Icon name="search-outline" color={palette.foregroundMuted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.placeholder}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton label="Clear search" icon="close-outline" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { ...inputBox, paddingRight: 0 },
  input: { ...inputText, flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
});
