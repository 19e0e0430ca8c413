import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { palette, space } from '../../theme';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { useBottomInset } from '../Screen';
import type { SubmitForm } from './useSubmitForm';

interface FormBodyProps<Values extends FieldValues> {
  form: SubmitForm<Values>;
  submitLabel: string;
  children: ReactNode;
}

/** `children` above a submit button that stays clear of the keyboard. They must scroll on their own. */
export function FormFrame<Values extends FieldValues>({
  form,
  submitLabel,
  children,
}: FormBodyProps<Values>): ReactNode {
  const paddingBottom = useBottomInset() + space.md;
  return (
    <FormProvider {...form.methods}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        {children}
        <View style={[styles.footer, { paddingBottom }]}>
          {form.failure !== null && <Notice tone="critical" message={form.failure} />}
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
        </View>
      </KeyboardAvoidingView>
    </FormProvider>
  );
}

export function FormBody<Values extends FieldValues>({
  children,
  ...frameProps
}: FormBodyProps<Values>): ReactNode {
  return (
    <FormFrame {...frameProps}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        {children}
      </ScrollView>
    </FormFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  fields: { gap: space.lg, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
    backgroundColor: palette.surface,
  },
});
