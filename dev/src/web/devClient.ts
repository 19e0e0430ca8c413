import type { Clock } from '@rowrose/contract';
import type { DevState } from '../api/devState.ts';

const CLOCK_OFFSET_KEY = 'dev:clock-offset-ms';
const CLOCK_JUMP_THRESHOLD_MS = 30_000;

/** `?api=` lets the browser tests run one build against several servers. */
export const API_URL =
  new URLSearchParams(location.search).get('api') ?? String(process.env.EXPO_PUBLIC_API_URL);

/** Follows the dev server's clock. The offset is stored, so that it also holds in an offline start. */
export const devClock: Clock = {
  getNowMs: () => Date.now() + Number(localStorage.getItem(CLOCK_OFFSET_KEY)),
};

/** The browser's equivalent of returning to the foreground, which makes the app refresh. */
export function simulateForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export async function postDevRoute(path: string, body: object): Promise<unknown> {
  const response = await fetch(API_URL + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${path} returned HTTP ${response.status}`);
  return response.json();
}

/** Fetches the dev server's state and sets `devClock` from it. */
export async function syncDevState(): Promise<DevState> {
  const state = (await (
    await fetch(`${API_URL}/dev/state`, { signal: AbortSignal.timeout(3_000) })
  ).json()) as DevState;
  const serverNowMs = Date.parse(state.now);
  const hasClockJumped = Math.abs(serverNowMs - devClock.getNowMs()) > CLOCK_JUMP_THRESHOLD_MS;
  localStorage.setItem(CLOCK_OFFSET_KEY, String(serverNowMs - Date.now()));
  if (hasClockJumped) simulateForeground();
  return state;
}

export function hasSyncedClock(): boolean {
  return localStorage.getItem(CLOCK_OFFSET_KEY) !== null;
}
