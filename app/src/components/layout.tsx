import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette, space } from '../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible = false, style, ...viewProps }: LayoutProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[gap && { gap: space[gap] }, isFlexible && styles.flexible, style]}
    />
  );
}

interface RowProps extends LayoutProps {
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
  justify?: 'space-between' | 'center';
  canWrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  canWrap = false,
  style,
  ...layoutProps
}: RowProps): ReactNode {
  return (
    <Column
      {...layoutProps}
      gap={gap}
      style={[
        styles.row,
        { alignItems: align, justifyContent: justify },
        canWrap && styles.wrapping,
        style,
      ]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: palette.outlineFaint },
});
