import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../auth/SessionProvider';
import { palette, space } from '../theme';
import { AppText } from './AppText';
import { getInitials, Logo, PersonAvatar } from './Avatar';
import { IconButton, type ButtonAction } from './Button';
import { Column, Row } from './layout';
import { Touchable } from './Touchable';

interface ScreenProps {
  title: string;
  subtitle?: string;
  action?: Required<ButtonAction>;
  /** Defaults to going back in the stack. */
  onBack?: () => void;
  children: ReactNode;
}

/** Keeps the fixed header from filling the screen at the largest text sizes. */
const MAX_HEADER_FONT_SCALE = 1.4;

function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="xs" style={styles.headerRow}>
        {children}
      </Row>
    </View>
  );
}

/** A screen that slides over the tabs. */
export function StackScreen({ title, subtitle, action, onBack, children }: ScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.screen}>
      <HeaderBar>
        <IconButton
          label="Back"
          icon="chevron-back-outline"
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <Column isFlexible>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {action && <IconButton {...action} />}
      </HeaderBar>
      {children}
    </View>
  );
}

/** The root screen of a main tab. */
export function TabScreen({ title, children }: Pick<ScreenProps, 'title' | 'children'>): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <View style={styles.screen}>
      <HeaderBar>
        <Row gap="md" isFlexible style={styles.brand}>
          <Logo />
          <AppText
            role="heading"
            variant="screenTitle"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
        </Row>
        <Touchable
          aria-label={`${getInitials(user.display_name, 2)}, your account`}
          style={styles.account}
          onPress={() => navigation.navigate('Main', { screen: 'Settings' })}
        >
          <PersonAvatar name={user.display_name} />
        </Touchable>
      </HeaderBar>
      {children}
    </View>
  );
}

/** The space that the home bar needs below the content. A tab bar already provides it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.pageBackground },
  header: {
    borderBottomWidth: 2,
    borderBottomColor: palette.outline,
    backgroundColor: palette.surface,
  },
  headerRow: { minHeight: 64, padding: space.xs },
  brand: { paddingLeft: space.md },
  account: { marginRight: space.sm },
});
