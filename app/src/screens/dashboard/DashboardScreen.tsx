import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { formatQuantity, formatStage, joinParts } from '@rowrose/contract';
import type { ComponentType, ReactNode } from 'react';
import { useAlarms, useVineyard } from '../../api/vineyardQueries';
import { useUser } from '../../auth/SessionProvider';
import type { IconName } from '../../components/Icon';
import { StackScreen } from '../../components/Screen';
import {
  getDashboardTab,
  type DashboardTabName,
  type DashboardTabParams,
  type StackProps,
} from '../../navigation/routes';
import { createTabOptions, needsAttention, useTabBarOptions } from '../../navigation/tabOptions';
import { DashboardLoader } from './DashboardLoader';
import { DiseasesTab } from './DiseasesTab';
import { AbioticTab, InsectsTab, NutrientsTab, WeedsTab } from './IndicatorTabs';
import { PhenologyTab } from './PhenologyTab';

const Tabs = createBottomTabNavigator<DashboardTabParams>();

const TABS: { name: DashboardTabName; icon: IconName; component: ComponentType }[] = [
  { name: 'Phenology', icon: 'leaf-outline', component: PhenologyTab },
  { name: 'Diseases', icon: 'medkit-outline', component: DiseasesTab },
  { name: 'Insects', icon: 'bug-outline', component: InsectsTab },
  { name: 'Abiotic', icon: 'thermometer-outline', component: AbioticTab },
  { name: 'Nutrients', icon: 'nutrition-outline', component: NutrientsTab },
  { name: 'Weeds', icon: 'cut-outline', component: WeedsTab },
];

export function DashboardScreen({ navigation, route }: StackProps<'Dashboard'>): ReactNode {
  const { vineyardId } = route.params;
  const { units } = useUser();
  const vineyard = useVineyard(vineyardId);
  const tabBarOptions = useTabBarOptions();
  const { data: alarms = [] } = useAlarms();
  const alarmedTabs = alarms
    .filter((alarm) => alarm.vineyard_id === vineyardId && needsAttention(alarm))
    .map(({ model }) => getDashboardTab(model));

  const subtitle =
    vineyard &&
    joinParts(
      [
        vineyard.variety_name,
        formatQuantity(vineyard.area_ha, 'ha', units),
        vineyard.bbch !== null && formatStage(vineyard.bbch),
      ],
      ' · ',
    );
  const editAction = {
    label: 'Edit vineyard',
    icon: 'create-outline',
    onPress: () => navigation.navigate('VineyardEditor', { vineyardId }),
  } as const;
  return (
    <StackScreen
      title={vineyard?.name ?? 'Vineyard'}
      subtitle={subtitle}
      action={vineyard?.caller_role === 'owner' ? editAction : undefined}
    >
      <DashboardLoader vineyardId={vineyardId}>
        <Tabs.Navigator
          initialRouteName="Diseases"
          backBehavior="none"
          screenOptions={tabBarOptions}
        >
          {TABS.map(({ name, icon, component }) => (
            <Tabs.Screen
              key={name}
              name={name}
              component={component}
              options={createTabOptions(name, icon, alarmedTabs.includes(name))}
            />
          ))}
        </Tabs.Navigator>
      </DashboardLoader>
    </StackScreen>
  );
}
