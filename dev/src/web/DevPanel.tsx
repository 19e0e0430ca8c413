import { ROLE_LABELS, type Session } from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import type { DevState } from '../api/devState.ts';
import { SAMPLE_ACCOUNTS } from '../samples/sampleAccounts.ts';
import { simulateNotificationTap } from './browserDevice.tsx';
import { devClock, postDevRoute, simulateForeground, syncDevState } from './devClient.ts';

const MS_PER_HOUR = 3_600_000;
const CLOCK_STEP_HOURS = { '−1 day': -24, '+1 h': 1, '+6 h': 6, '+1 day': 24, '+1 week': 168 };
const RAINS = {
  'Storm tomorrow': { starts_in_hours: 30, hour_count: 12, rain_mm: 18 },
  'Downpour now': { starts_in_hours: 0, hour_count: 1, rain_mm: 45 },
  'Long rain from now': { starts_in_hours: 0, hour_count: 36, rain_mm: 70 },
};

interface DevPanelProps {
  state: DevState;
  onSignIn: (session: Session) => Promise<void>;
}

export function DevPanel({ state, onSignIn }: DevPanelProps): ReactNode {
  const [isBusy, setIsBusy] = useState(false);
  const { latest_mail: mail, latest_push: push } = state;

  async function changeAndRun(path: string, body: object): Promise<void> {
    setIsBusy(true);
    try {
      await postDevRoute(path, body);
      await postDevRoute('/dev/run', {});
      await syncDevState();
      simulateForeground();
    } finally {
      setIsBusy(false);
    }
  }
  const signIn = async (email: string): Promise<void> =>
    onSignIn((await postDevRoute('/dev/session', { email })) as Session);
  const moveClock = (hours: number): Promise<void> =>
    changeAndRun('/dev/clock', { now: new Date(devClock.getNowMs() + hours * MS_PER_HOUR) });

  return (
    <>
      <fieldset>
        <legend>Sign in as</legend>
        {Object.values(SAMPLE_ACCOUNTS).map(({ email, name, role }) => (
          <button key={email} onClick={() => void signIn(email)}>
            {name} ({ROLE_LABELS[role]})
          </button>
        ))}
      </fieldset>
      <fieldset disabled={isBusy || state.is_live}>
        <legend>Clock: {state.now.slice(0, 16).replace('T', ' ')} UTC</legend>
        {Object.entries(CLOCK_STEP_HOURS).map(([label, hours]) => (
          <button key={label} onClick={() => void moveClock(hours)}>
            {label}
          </button>
        ))}
      </fieldset>
      <fieldset disabled={isBusy || state.is_live}>
        <legend>{state.is_live ? 'Live weather' : 'Weather at every vineyard'}</legend>
        {Object.entries(RAINS).map(([label, rain]) => (
          <button key={label} onClick={() => void changeAndRun('/dev/rain', rain)}>
            {label}
          </button>
        ))}
        <button onClick={() => void changeAndRun('/dev/feed', { down: !state.is_feed_down })}>
          {state.is_feed_down ? 'Restore the feed' : 'Cut the feed'}
        </button>
      </fieldset>
      <fieldset>
        <legend>Latest mailed code</legend>
        {mail ? (
          <span>
            <b>{mail.code}</b> to {mail.to}
          </span>
        ) : (
          'None yet'
        )}
      </fieldset>
      <fieldset>
        <legend>Latest push</legend>
        {push ? (
          <button title={push.body} onClick={() => simulateNotificationTap(push.data)}>
            {push.title}
          </button>
        ) : (
          'None yet'
        )}
      </fieldset>
    </>
  );
}
