import { ALARM_FAMILY_LABELS, type PushChannel } from '@rowrose/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from './device';

const CHANNEL_NAMES: Record<PushChannel, string> = { ...ALARM_FAMILY_LABELS, exports: 'Exports' };

/** On Android, the permission prompt appears only once a channel exists. */
async function promptForPermission(): Promise<void> {
  if (Platform.OS === 'android') {
    for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
      await Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  }
  await Notifications.requestPermissionsAsync();
}

export function createExpoNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  // Once per launch: the prompt causes a foreground event, which repeats the push registration.
  let prompt: Promise<void> | undefined;
  async function requestPermission(): Promise<boolean> {
    prompt ??= promptForPermission();
    await prompt;
    return (await Notifications.getPermissionsAsync()).granted;
  }

  return {
    async getPushToken() {
      return (await requestPermission())
        ? (await Notifications.getExpoPushTokenAsync()).data
        : null;
    },

    async showNotification(content) {
      if (!(await requestPermission())) return false;
      await Notifications.scheduleNotificationAsync({
        content,
        trigger: Platform.OS === 'android' ? { channelId: 'exports' } : null,
      });
      return true;
    },

    subscribeToTaps(onTap) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        onTap(response.notification.request.content.data);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    subscribeToArrivals(onArrival) {
      const subscription = Notifications.addNotificationReceivedListener(onArrival);
      return () => subscription.remove();
    },
  };
}
