import { App } from '@rowrose/app/App';
import { createHttpApi } from '@rowrose/app/src/api/httpApi';
import { writeSession } from '@rowrose/app/src/auth/sessionStorage';
import type { AppServices } from '@rowrose/app/src/services';
import type { Session } from '@rowrose/contract';
import { memo, useEffect, useState, type ReactNode } from 'react';
import type { DevState } from '../api/devState.ts';
import { browserDevice } from './browserDevice.tsx';
import { API_URL, devClock, hasSyncedClock, syncDevState } from './devClient.ts';
import { DevPanel } from './DevPanel.tsx';
import './devShell.css';

const STATE_POLL_MS = 1_500;
/** Matches the media query in devShell.css. */
const IS_WIDE_WINDOW = innerWidth >= 760;
const IS_PANEL_ENABLED = new URLSearchParams(location.search).get('panel') !== 'off';

const services: AppServices = {
  createApi: (token) => createHttpApi(API_URL, token),
  clock: devClock,
  device: browserDevice,
};
const MemoizedApp = memo(App);

function useDevState(): DevState | null {
  const [state, setState] = useState<DevState | null>(null);
  useEffect(() => {
    function pollState(): void {
      if (navigator.onLine) syncDevState().then(setState, () => setState(null));
    }
    pollState();
    const timer = setInterval(pollState, STATE_POLL_MS);
    return () => clearInterval(timer);
  }, []);
  return state;
}

/** The app in a phone-sized frame, with the dev panel beside or above it. */
export function DevShell(): ReactNode {
  const state = useDevState();
  const [launchCount, setLaunchCount] = useState(0);

  async function relaunchWithSession(session: Session): Promise<void> {
    await writeSession(browserDevice.secrets, session);
    setLaunchCount(launchCount + 1);
  }

  return (
    <div className="dev-shell">
      {IS_PANEL_ENABLED && (
        <details className="dev-panel" open={IS_WIDE_WINDOW}>
          <summary>Dev panel{state?.latest_mail && ` · code ${state.latest_mail.code}`}</summary>
          {state ? (
            <DevPanel state={state} onSignIn={relaunchWithSession} />
          ) : (
            `Waiting for ${API_URL}`
          )}
        </details>
      )}
      <main className="dev-phone">
        {hasSyncedClock() && <MemoizedApp key={launchCount} services={services} />}
      </main>
    </div>
  );
}
