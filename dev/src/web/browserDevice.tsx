import type {
  DateTimeInputProps,
  Device,
  ExportFiles,
  Notifier,
} from '@rowrose/app/src/device/device';
import { inputBox, inputText } from '@rowrose/app/src/theme';
import type { ReactNode } from 'react';
import { BrowserLocationMap } from './BrowserLocationMap.tsx';

const EXPORT_CACHE_NAME = 'exports';
const NOTIFICATION_TAP_EVENT = 'notificationtap';

function subscribeToWindow(eventNames: string[], listener: (event: Event) => void): () => void {
  eventNames.forEach((name) => addEventListener(name, listener));
  return () => eventNames.forEach((name) => removeEventListener(name, listener));
}

export function simulateNotificationTap(data: unknown): void {
  dispatchEvent(new CustomEvent(NOTIFICATION_TAP_EVENT, { detail: data }));
}

function BrowserDateTimeInput({ label, mode, value, onChange }: DateTimeInputProps): ReactNode {
  const { paddingHorizontal, ...box } = inputBox;
  const style = {
    ...box,
    ...inputText,
    paddingInline: paddingHorizontal,
    borderStyle: 'solid',
    boxSizing: 'border-box',
  } as const;
  return (
    <input
      aria-label={label}
      type={mode}
      value={value}
      style={style}
      onChange={({ target }) => onChange(target.value)}
    />
  );
}

/** One cache entry per file extension. */
function getExportCacheKey(fileName: string): string {
  return `/export${fileName.slice(fileName.lastIndexOf('.'))}`;
}

const exportFiles: ExportFiles = {
  async downloadFile({ url, headers }, fileName) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned HTTP ${response.status}`);
    await (await caches.open(EXPORT_CACHE_NAME)).put(getExportCacheKey(fileName), response);
  },
  async shareFile(fileName) {
    const response = await caches.match(getExportCacheKey(fileName), { ignoreVary: true });
    if (!response) throw new Error(`${fileName} is not in the cache`);
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(await response.blob()),
      download: fileName,
    }).click();
  },
  deleteAllFiles: () => void caches.delete(EXPORT_CACHE_NAME),
};

const notifier: Notifier = {
  getPushToken: () => Promise.resolve('ExponentPushToken[browser]'),
  showNotification({ title, body, data }) {
    if (Notification.permission !== 'granted') return Promise.resolve(false);
    new Notification(title, { body }).onclick = () => simulateNotificationTap(data);
    return Promise.resolve(true);
  },
  subscribeToTaps: (onTap) =>
    subscribeToWindow([NOTIFICATION_TAP_EVENT], (event) => onTap((event as CustomEvent).detail)),
  // No push reaches a browser; the dev panel shows them instead.
  subscribeToArrivals: () => () => undefined,
};

export const browserDevice: Device = {
  LocationMap: BrowserLocationMap,
  DateTimeInput: BrowserDateTimeInput,
  secrets: {
    readSecret: (key) => Promise.resolve(localStorage.getItem(`secret:${key}`)),
    writeSecret: (key, value) => Promise.resolve(localStorage.setItem(`secret:${key}`, value)),
  },
  exportFiles,
  notifier,
  getCoordinates: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        () => resolve(null),
      ),
    ),
  shareText: (message) => navigator.clipboard.writeText(message),
  subscribeToConnectivity(onChange) {
    onChange(navigator.onLine);
    return subscribeToWindow(['online', 'offline'], () => onChange(navigator.onLine));
  },
};
