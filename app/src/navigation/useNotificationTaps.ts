import { StackActions, useNavigation } from '@react-navigation/native';
import { notificationDataSchema } from '@rowrose/contract';
import { useEffect } from 'react';
import { useRefreshRunResults } from '../api/vineyardQueries';
import { useServices } from '../services';
import { createDashboardParams } from './routes';

/** Opens the screen that a tapped notification names. */
export function useNotificationTaps(): void {
  const { notifier } = useServices().device;
  const navigation = useNavigation();
  const refreshRunResults = useRefreshRunResults();
  useEffect(
    () =>
      notifier.subscribeToTaps((payload) => {
        const { data } = notificationDataSchema.safeParse(payload);
        void refreshRunResults();
        if (data?.kind === 'alarm')
          navigation.dispatch(
            StackActions.push('Dashboard', createDashboardParams(data.vineyard_id, data.model)),
          );
        if (data?.kind === 'alarm_list')
          navigation.navigate('Main', { screen: 'Alarms' }, { pop: true });
        if (data?.kind === 'export') navigation.navigate('Export');
      }),
    [navigation, notifier, refreshRunResults],
  );
}
