import { useNavigation } from '@react-navigation/native';
import { ALARM_FAMILY_LABELS, ROLE_LABELS, type AccountUpdate } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useAction } from '../../api/useAction';
import { usePushRegistration } from '../../api/usePushRegistration';
import { useApi, useSessionActions, useUser } from '../../auth/SessionProvider';
import { AppText } from '../../components/AppText';
import { PersonAvatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { LinkRow, SwitchRow } from '../../components/rows';
import { TabScreen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Segments } from '../../components/Segments';
import { createOptions } from '../../utils/collections';
import { AccountActions } from './AccountActions';

const UNIT_OPTIONS = createOptions({ metric: 'Metric', imperial: 'Imperial (US)' });
const FAMILY_OPTIONS = createOptions({
  ...ALARM_FAMILY_LABELS,
  abiotic: 'Frost, heat and drought',
  weather: 'Missing weather data',
});

export function SettingsScreen(): ReactNode {
  const api = useApi();
  const navigation = useNavigation();
  const user = useUser();
  const { updateUser } = useSessionActions();
  const { runAction } = useAction();
  const { isPermissionDenied } = usePushRegistration();

  /** Applies `update` immediately, and reverts it if the server does not take it. */
  function saveSettings(update: Pick<AccountUpdate, 'units' | 'notifications'>): void {
    updateUser({
      ...user,
      units: update.units ?? user.units,
      notifications: { ...user.notifications, ...update.notifications },
    });
    runAction(() =>
      api.updateAccount(update).catch((error: unknown) => {
        updateUser(user);
        throw error;
      }),
    );
  }

  return (
    <TabScreen title="Settings">
      <ScrollContent>
        <Card>
          <LinkRow
            leading={<PersonAvatar name={user.display_name} />}
            title={user.display_name}
            subtitle={`${ROLE_LABELS[user.role ?? 'grower']} · ${user.email}`}
            onPress={() => navigation.navigate('NameEditor')}
          />
        </Card>
        <Card>
          <LinkRow
            icon="people-outline"
            title="Sharing"
            subtitle="Links and invitation codes"
            onPress={() => navigation.navigate('Links')}
          />
          <LinkRow
            icon="ribbon-outline"
            title="Credits"
            subtitle="Where the data comes from"
            onPress={() => navigation.navigate('Credits')}
          />
        </Card>
        <Card title="Units">
          <Segments
            label="Units"
            options={UNIT_OPTIONS}
            value={user.units}
            onChange={(units) => saveSettings({ units })}
          />
        </Card>
        <Card title="Notifications">
          {isPermissionDenied && (
            <Notice
              tone="warning"
              message="This phone blocks notifications from Rowrose. Allow them in its settings to get alarms."
            />
          )}
          <Column>
            {FAMILY_OPTIONS.map(({ value: family, label }) => (
              <SwitchRow
                key={family}
                title={label}
                isOn={user.notifications[family]}
                onChange={(isOn) => saveSettings({ notifications: { [family]: isOn } })}
              />
            ))}
          </Column>
          <AppText variant="caption">From 21:00 to 06:00, only frost gets through.</AppText>
        </Card>
        <AccountActions />
      </ScrollContent>
    </TabScreen>
  );
}
