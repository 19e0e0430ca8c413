import type { Api, Clock } from '@rowrose/contract';
import { onlineManager } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import type { Device } from './device/device';
import { useForegroundEffect } from './utils/useForegroundEffect';
import { useRequiredContext } from './utils/useRequiredContext';

/** The dependencies that an entry point passes to the app. */
export interface AppServices {
  /** Each `Api` is bound to one token, so that no request can go out under another account. */
  createApi: (token: string | null) => Api;
  clock: Clock;
  device: Device;
}

const CLOCK_TICK_MS = 60_000;

const ServicesContext = createContext<AppServices | null>(null);
const NowContext = createContext<number | null>(null);

export function ServicesProvider({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactNode {
  const { clock, device } = services;
  const [nowMs, setNowMs] = useState(clock.getNowMs);
  useForegroundEffect(() => setNowMs(clock.getNowMs()));
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getNowMs()), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);
  useEffect(() => onlineManager.setEventListener(device.subscribeToConnectivity), [device]);

  return (
    <ServicesContext value={services}>
      <NowContext value={nowMs}>{children}</NowContext>
    </ServicesContext>
  );
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext);
}

/** The current time for rendering, updated every minute. */
export function useNowMs(): number {
  return useRequiredContext(NowContext);
}
