import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { Alarm } from '@rowrose/contract';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { fonts, palette, radii, space, tones } from '../theme';

const TAB_BAR_HEIGHT = 60;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: palette.brandStrong,
    tabBarInactiveTintColor: palette.placeholder,
    tabBarLabelPosition: 'below-icon',
    // Six labels fill a 360-point screen, so scaling would truncate them.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: styles.label,
    tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
    sceneStyle: styles.scene,
  };
}

export function needsAttention({ state, low_since }: Alarm): boolean {
  return state === 'active' && low_since === null;
}

export function createTabOptions(
  name: string,
  icon: IconName,
  hasAlarm: boolean,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: hasAlarm ? `${name}, needs attention` : name,
    tabBarIcon: ({ color }) => (
      <View>
        <Icon name={icon} size="card" color={color} />
        {hasAlarm && <View style={styles.alarmDot} />}
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  scene: { backgroundColor: palette.pageBackground },
  bar: { borderTopWidth: 2, borderColor: palette.outline, backgroundColor: palette.surface },
  label: {
    marginHorizontal: -space.sm,
    maxWidth: 80,
    fontFamily: fonts.semibold,
    fontWeight: 'normal',
    fontSize: 11,
    lineHeight: 15,
  },
  alarmDot: {
    position: 'absolute',
    top: -1,
    right: -8,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: tones.critical.mark,
  },
});
