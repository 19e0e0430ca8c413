import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette, textVariants } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textVariants;
  color?: string;
  isCentred?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isCentred = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        textVariants[variant],
        color !== undefined && { color },
        isCentred && styles.centred,
        style,
      ]}
    />
  );
}

export function Heading({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText role="heading" variant="heading">
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { color: palette.foreground, flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
