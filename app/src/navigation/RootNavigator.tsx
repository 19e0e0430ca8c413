import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AccountCacheProvider } from '../api/AccountCacheProvider';
import { BackgroundSync } from '../api/BackgroundSync';
import { useSession } from '../auth/SessionProvider';
import { ExportWatcher } from '../exports/ExportWatcher';
import { QueueProvider } from '../queue/QueueProvider';
import { RoleScreen } from '../screens/signIn/RoleScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { AppStack } from './AppStack';

export function RootNavigator(): ReactNode {
  const session = useSession();
  if (!session) return <SignInScreen />;
  if (!session.user.role) return <RoleScreen />;
  return (
    <AccountCacheProvider key={session.token}>
      <QueueProvider>
        <BackgroundSync />
        <NavigationContainer>
          <AppStack />
          <ExportWatcher />
        </NavigationContainer>
      </QueueProvider>
    </AccountCacheProvider>
  );
}
