import type { ExpoConfig } from 'expo/config';

const { ROWROSE_API_URL, EAS_PROJECT_ID, GOOGLE_MAPS_API_KEY, GOOGLE_SERVICES_JSON } =
  process.env as Record<string, string | undefined>;
if (!ROWROSE_API_URL)
  throw new Error('ROWROSE_API_URL must be set to the address of the Rowrose server.');

const APP_IDENTIFIER = 'app.rowrose.mobile';
const BRAND_COLOR = '#1A6B1A';

const config: ExpoConfig = {
  name: 'Rowrose',
  slug: 'rowrose',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptiveIcon.png',
      monochromeImage: './src/assets/adaptiveIcon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    'expo-font',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './src/assets/rose.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: './src/assets/rose.png', color: BRAND_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Rowrose uses your position to place a vineyard on the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
  extra: { apiUrl: ROWROSE_API_URL, eas: { projectId: EAS_PROJECT_ID } },
};

export default config;
