import type { Coordinates, DownloadRequest, NotificationData } from '@rowrose/contract';
import type { ComponentType } from 'react';

type Unsubscribe = () => void;

export interface LocationMapProps {
  coordinates: Coordinates | null;
  onChange: (coordinates: Coordinates) => void;
}

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; empty if unset. */
  value: string;
  onChange: (value: string) => void;
}

export interface SecretStore {
  readSecret: (key: string) => Promise<string | null>;
  writeSecret: (key: string, value: string) => Promise<void>;
}

export interface ExportFiles {
  /** Saves the file in the app's directory, replacing any other with the same extension. */
  downloadFile: (request: DownloadRequest, fileName: string) => Promise<void>;
  shareFile: (fileName: string, mimeType: string) => Promise<void>;
  deleteAllFiles: () => void;
}

export interface Notifier {
  /** Asks for permission if needed. Resolves to null if it is denied. */
  getPushToken: () => Promise<string | null>;
  /** Resolves to false if permission is denied. */
  showNotification: (content: {
    title: string;
    body: string;
    data: NotificationData;
  }) => Promise<boolean>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps: (onTap: (data: unknown) => void) => Unsubscribe;
  subscribeToArrivals: (onArrival: () => void) => Unsubscribe;
}

/** Everything that needs a native module without a browser equivalent. */
export interface Device {
  LocationMap: ComponentType<LocationMapProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  secrets: SecretStore;
  exportFiles: ExportFiles;
  notifier: Notifier;
  /** Resolves to null if permission is denied. */
  getCoordinates: () => Promise<Coordinates | null>;
  shareText: (message: string) => Promise<void>;
  subscribeToConnectivity: (onChange: (isOnline: boolean) => void) => Unsubscribe;
}
