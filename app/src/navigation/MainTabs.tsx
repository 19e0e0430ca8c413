import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { Role } from '@rowrose/contract';
import type { ComponentType, ReactNode } from 'react';
import { useAlarms } from '../api/vineyardQueries';
import { useUser } from '../auth/SessionProvider';
import type { IconName } from '../components/Icon';
import { AlarmsScreen } from '../screens/alarms/AlarmsScreen';
import { BoardScreen } from '../screens/board/BoardScreen';
import { ProductsTabScreen } from '../screens/products/ProductsScreen';
import { RegisterScreen } from '../screens/register/RegisterScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { VineyardsScreen } from '../screens/vineyards/VineyardsScreen';
import { VisitsScreen } from '../screens/visits/VisitsScreen';
import type { MainTabParams } from './routes';
import { createTabOptions, needsAttention, useTabBarOptions } from './tabOptions';
import { useNotificationTaps } from './useNotificationTaps';

type TabName = keyof MainTabParams;

const Tabs = createBottomTabNavigator<MainTabParams>();

const TABS: Record<TabName, { icon: IconName; component: ComponentType }> = {
  Vineyards: { icon: 'leaf-outline', component: VineyardsScreen },
  Alarms: { icon: 'notifications-outline', component: AlarmsScreen },
  Visits: { icon: 'calendar-outline', component: VisitsScreen },
  Board: { icon: 'stats-chart-outline', component: BoardScreen },
  Register: { icon: 'book-outline', component: RegisterScreen },
  Products: { icon: 'flask-outline', component: ProductsTabScreen },
  Settings: { icon: 'settings-outline', component: SettingsScreen },
};

const TAB_NAMES_BY_ROLE: Record<Role, TabName[]> = {
  grower: ['Vineyards', 'Alarms', 'Register', 'Products', 'Settings'],
  technician: ['Vineyards', 'Alarms', 'Visits', 'Register', 'Settings'],
  org_manager: ['Vineyards', 'Alarms', 'Board', 'Register', 'Settings'],
};

export function MainTabs(): ReactNode {
  const role = useUser().role ?? 'grower';
  const tabBarOptions = useTabBarOptions();
  const hasActiveAlarm = useAlarms().data?.some(needsAttention) ?? false;
  useNotificationTaps();
  return (
    <Tabs.Navigator screenOptions={tabBarOptions}>
      {TAB_NAMES_BY_ROLE[role].map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TABS[name].component}
          options={createTabOptions(name, TABS[name].icon, name === 'Alarms' && hasActiveAlarm)}
        />
      ))}
    </Tabs.Navigator>
  );
}
