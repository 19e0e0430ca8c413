import { systemClock } from '@rowrose/contract';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App } from './App';
import { createHttpApi } from './src/api/httpApi';
import { createExpoDevice } from './src/device/expoDevice';
import type { AppServices } from './src/services';

const { apiUrl } = Constants.expoConfig?.extra as { apiUrl: string };

const services: AppServices = {
  createApi: (token) => createHttpApi(apiUrl, token),
  clock: systemClock,
  device: createExpoDevice(),
};

registerRootComponent(() => createElement(App, { services }));
