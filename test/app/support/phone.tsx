import { App } from '@rowrose/app/App';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { InMemoryServer, SIGN_IN_CODE } from './inMemoryServer.ts';

function FakeDateTimeInput({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** Runs the promises and timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 100) {
  // Several steps, since React renders, and so starts further work, only when `act` ends.
  const stepCount = 5;
  for (let step = 0; step < stepCount; step++)
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
}

export async function tapButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name }))[0]);
  await advanceTime();
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${name}(, needs attention)?$`)));
  await advanceTime();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function signIn(email, code = SIGN_IN_CODE) {
  await fillField('E-mail address', email);
  await tapButton('Send me a code');
  await fillField('Code', code);
  await tapButton('Sign in');
}

export async function signOut() {
  await openTab('Settings');
  await tapButton('Sign out');
  await tapButton('Sign out now');
}

/** A fake phone with a stored session, and the in-memory server that it talks to. */
export function createPhone(userFields) {
  const server = new InMemoryServer();
  const user = server.addUser(userFields);
  const secrets = new Map([['session', JSON.stringify({ token: user.id, user })]]);
  const listeners = {};
  const createSubscriber = (name) => (listener) => {
    listeners[name] = listener;
    if (name === 'connectivity') listener(!server.isOffline);
    return () => undefined;
  };
  const device = {
    LocationMap: () => null,
    DateTimeInput: FakeDateTimeInput,
    secrets: {
      readSecret: async (key) => secrets.get(key) ?? null,
      writeSecret: async (key, value) => secrets.set(key, value),
    },
    exportFiles: {
      downloadFile: jest.fn().mockResolvedValue(),
      shareFile: jest.fn().mockResolvedValue(),
      deleteAllFiles: jest.fn(),
    },
    notifier: {
      getPushToken: async () => 'ExponentPushToken[test]',
      showNotification: jest.fn().mockResolvedValue(true),
      subscribeToTaps: createSubscriber('tap'),
      subscribeToArrivals: createSubscriber('arrival'),
    },
    getCoordinates: jest.fn().mockResolvedValue(null),
    subscribeToConnectivity: createSubscriber('connectivity'),
  };
  let rendered;

  return {
    server,
    user,
    device,
    secrets,
    /** A cold start. Storage survives from any earlier launch. */
    async launchApp() {
      rendered?.unmount();
      rendered = render(
        <App
          services={{
            createApi: server.createApi,
            clock: { getNowMs: () => server.nowMs },
            device,
          }}
        />,
      );
      await advanceTime();
    },
    async setOnline(isOnline) {
      server.isOffline = !isOnline;
      act(() => listeners.connectivity(isOnline));
      await advanceTime();
    },
    async tapNotification(data) {
      act(() => listeners.tap(data));
      await advanceTime();
    },
  };
}

export async function launchWithVineyard(vineyardFields, userFields) {
  const phone = createPhone(userFields);
  const vineyard = phone.server.addVineyard(phone.user, vineyardFields);
  await phone.launchApp();
  return { ...phone, vineyard };
}
