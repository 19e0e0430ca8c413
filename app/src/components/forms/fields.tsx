import { getUnitLabel, type MetricUnit } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useUser } from '../../auth/SessionProvider';
import { useServices } from '../../services';
import { inputBox, inputText, palette, space, tones } from '../../theme';
import type { Option } from '../../utils/collections';
import { AppText } from '../AppText';
import { Column } from '../layout';
import { SwitchRow } from '../rows';
import { Segments } from '../Segments';
import { Select } from './Select';

interface FieldProps {
  /** The path in the form's values. It equals the API's field name, so that server errors map to it. */
  name: string;
  label: string;
  hint?: string;
}

interface FieldState<Value> {
  value: Value;
  error: string | undefined;
  setValue: (value: Value) => void;
  /** Lets the form focus the input after a failed submit. */
  attachInput: (input: TextInput | null) => void;
}

export function useField<Value = string>(name: string): FieldState<Value> {
  const { field, fieldState } = useController({ name });
  return {
    value: field.value as Value,
    error: fieldState.error?.message,
    setValue: field.onChange,
    attachInput: field.ref,
  };
}

export function FieldFrame({
  label,
  hint,
  error,
  children,
}: Omit<FieldProps, 'name'> & { error?: string; children?: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="secondary" color={tones.critical.text}>
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && <AppText variant="caption">{hint}</AppText>}
    </Column>
  );
}

export function TextField({
  name,
  label,
  hint,
  ...inputProps
}: FieldProps & TextInputProps): ReactNode {
  const { value, error, setValue, attachInput } = useField(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.placeholder}
        {...inputProps}
        ref={attachInput}
        value={value}
        onChangeText={setValue}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          error !== undefined && styles.invalid,
        ]}
      />
    </FieldFrame>
  );
}

/** `unit` is the stored metric unit. The label shows the user's equivalent. */
export function NumberField({
  label,
  unit,
  ...fieldProps
}: FieldProps & TextInputProps & { unit?: MetricUnit }): ReactNode {
  const { units } = useUser();
  return (
    <TextField
      inputMode="decimal"
      {...fieldProps}
      label={unit ? `${label} (${getUnitLabel(unit, units)})` : label}
    />
  );
}

interface ChoiceFieldProps extends FieldProps {
  options: Option[];
  control?: 'select' | 'segments';
  onChange?: (value: string) => void;
}

export function ChoiceField({
  name,
  label,
  hint,
  options,
  control = 'select',
  onChange,
}: ChoiceFieldProps): ReactNode {
  const { value, error, setValue } = useField(name);
  const Control = control === 'select' ? Select : Segments;
  // A picker shows its first option for a value that it lacks, which would look like a choice.
  const hasValue = options.some((option) => option.value === value);
  function handleChange(nextValue: string): void {
    setValue(nextValue);
    onChange?.(nextValue);
  }
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Control
        label={label}
        options={hasValue ? options : [{ value, label: 'Choose…' }, ...options]}
        value={value}
        onChange={handleChange}
      />
    </FieldFrame>
  );
}

export function DateTimeField({
  name,
  label,
  hint,
  mode = 'date',
  onChange,
}: FieldProps & { mode?: 'date' | 'time'; onChange?: () => void }): ReactNode {
  const { DateTimeInput } = useServices().device;
  const { value, error, setValue } = useField(name);
  function handleChange(nextValue: string): void {
    setValue(nextValue);
    onChange?.();
  }
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DateTimeInput label={label} mode={mode} value={value} onChange={handleChange} />
    </FieldFrame>
  );
}

export function SwitchField({ name, label, hint }: FieldProps): ReactNode {
  const { value, setValue } = useField<boolean>(name);
  return <SwitchRow title={label} subtitle={hint} isOn={value} onChange={setValue} />;
}

const styles = StyleSheet.create({
  input: { ...inputBox, ...inputText },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  invalid: { borderColor: tones.critical.text },
});
