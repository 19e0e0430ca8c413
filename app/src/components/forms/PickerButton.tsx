import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { inputBox, palette } from '../../theme';
import { AppText } from '../AppText';
import type { ButtonAction } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Touchable } from '../Touchable';

/** Looks like an input that holds `text`, and opens a native picker. */
export function PickerButton({
  label,
  text,
  icon,
  onPress,
}: Required<ButtonAction> & { text: string }): ReactNode {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <Touchable aria-label={label} aria-valuetext={text} style={inputBox} onPress={handlePress}>
      <Row justify="space-between">
        <AppText>{text}</AppText>
        <Icon name={icon} color={palette.foregroundMuted} />
      </Row>
    </Touchable>
  );
}
