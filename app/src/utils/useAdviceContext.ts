import { getLocalDate, type AdviceContext } from '@rowrose/contract';
import { useUser } from '../auth/SessionProvider';
import { useNowMs } from '../services';

/** Luxon's name for the phone's own time zone. */
const DEVICE_TIME_ZONE = 'system';

export function useAdviceContext(timeZone = DEVICE_TIME_ZONE): AdviceContext {
  return { nowMs: useNowMs(), timeZone, units: useUser().units };
}

export function useToday(timeZone = DEVICE_TIME_ZONE): string {
  return getLocalDate(useNowMs(), timeZone);
}
