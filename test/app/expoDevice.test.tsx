import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { createExpoDevice } from '@rowrose/app/src/device/expoDevice';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 45.07, longitude: 7.68 } }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[phone]' }),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { kind: 'alarm_list' } } } },
  }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

let device;
let listener;

beforeEach(() => {
  jest.clearAllMocks();
  device = createExpoDevice();
  listener = jest.fn();
});

it.each([
  [true, { lat: 45.07, lon: 7.68 }],
  [false, null],
])('with location permission %s gives the coordinates %j', async (granted, expected) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  expect(await device.getCoordinates()).toEqual(expected);
});

it('does not treat undetermined connectivity as offline', () => {
  device.subscribeToConnectivity(listener);
  for (const isConnected of [null, false])
    NetInfo.addEventListener.mock.calls[0][0]({ isConnected });
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('reports a tap on the map', () => {
  render(<device.LocationMap coordinates={null} onChange={listener} />);
  fireEvent.press(screen.getByLabelText(/^Map/), {
    nativeEvent: { coordinate: { latitude: 45.07, longitude: 7.68 } },
  });
  expect(listener).toHaveBeenCalledWith({ lat: 45.07, lon: 7.68 });
});

it.each([
  ['date', '2024-06-13', '2024-06-10'],
  ['time', '08:00', '23:45'],
])('picks a local %s', (mode, value, expectedValue) => {
  render(<device.DateTimeInput label="Field" mode={mode} value={value} onChange={listener} />);
  fireEvent.press(screen.getByLabelText('Field'));
  const pickerProps =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.calls[0][0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  pickerProps.onValueChange({}, new Date(2024, 5, 10, 23, 45));
  expect(listener).toHaveBeenCalledWith(expectedValue);
});

describe('notifications', () => {
  it.each([
    [true, 'ExponentPushToken[phone]'],
    [false, null],
  ])('with permission %s give the push token %s', async (granted, expectedToken) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted });
    expect(await device.notifier.getPushToken()).toBe(expectedToken);
  });

  it('have one Android channel per alarm family and one for exports', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    await device.notifier.getPushToken();
    const expectedChannels =
      Platform.OS === 'android'
        ? ['diseases', 'insects', 'abiotic', 'nutrients', 'weeds', 'weather', 'exports']
        : [];
    expect(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
      expectedChannels,
    );
  });

  it('prompt for permission once per launch', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
    await device.notifier.getPushToken();
    await device.notifier.showNotification({ title: 'Title', body: 'Body' });
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('report the tap that launched the app', () => {
    device.notifier.subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledWith({ kind: 'alarm_list' });
  });
});

describe('export files', () => {
  const downloadFile = (fileName) =>
    device.exportFiles.downloadFile({ url: 'http://127.0.0.1/file', headers: {} }, fileName);
  const listFileNames = () =>
    new Directory(Paths.document, 'exports')
      .list()
      .map(({ name }) => name)
      .sort();

  beforeEach(() => device.exportFiles.deleteAllFiles());

  it('are kept only as the latest per format', async () => {
    for (const fileName of ['first.csv', 'report.pdf', 'second.csv']) await downloadFile(fileName);
    expect(listFileNames()).toEqual(['report.pdf', 'second.csv']);
  });

  it('survive a failed download', async () => {
    await downloadFile('first.csv');
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('Connection lost'));
    await expect(downloadFile('second.csv')).rejects.toThrow('Connection lost');
    expect(listFileNames()).toEqual(['first.csv']);
  });

  it('open in the share sheet', async () => {
    await device.exportFiles.shareFile('first.csv', 'text/csv');
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/exports\/first\.csv$/), {
      mimeType: 'text/csv',
    });
  });
});
