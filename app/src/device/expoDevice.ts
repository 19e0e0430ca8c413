import NetInfo from '@react-native-community/netinfo';
import type { Coordinates } from '@rowrose/contract';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';
import type { Device } from './device';
import { expoExportFiles } from './expoExportFiles';
import { createExpoNotifier } from './expoNotifier';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { NativeLocationMap } from './NativeLocationMap';

async function getCoordinates(): Promise<Coordinates | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await Location.getCurrentPositionAsync();
  return { lat: coords.latitude, lon: coords.longitude };
}

export function createExpoDevice(): Device {
  return {
    LocationMap: NativeLocationMap,
    DateTimeInput: NativeDateTimeInput,
    secrets: { readSecret: SecureStore.getItemAsync, writeSecret: SecureStore.setItemAsync },
    exportFiles: expoExportFiles,
    notifier: createExpoNotifier(),
    getCoordinates,
    async shareText(message) {
      await Share.share({ message });
    },
    // Null means "not determined yet", which must not count as offline.
    subscribeToConnectivity: (onChange) =>
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
}
