import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Avatar';
import { FormBody } from '../../components/forms/FormBody';
import type { SubmitForm } from '../../components/forms/useSubmitForm';
import { palette, space } from '../../theme';

interface WelcomeLayoutProps<Values extends FieldValues> {
  title: string;
  message: string;
  form: SubmitForm<Values>;
  submitLabel: string;
  children: ReactNode;
}

export function WelcomeLayout<Values extends FieldValues>({
  title,
  message,
  children,
  ...formProps
}: WelcomeLayoutProps<Values>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FormBody {...formProps}>
        <View style={styles.introduction}>
          <Logo size={96} />
          <AppText role="heading" variant="display" isCentred>
            {title}
          </AppText>
          <AppText color={palette.foregroundMuted} isCentred>
            {message}
          </AppText>
        </View>
        {children}
      </FormBody>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.pageBackground },
  introduction: {
    alignItems: 'center',
    gap: space.md,
    paddingTop: 2 * space.xl,
    paddingBottom: space.lg,
  },
});
