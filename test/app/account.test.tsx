import { ApiError } from '@rowrose/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createPhone,
  fillField,
  launchWithVineyard,
  openTab,
  signIn,
  signOut,
  tapButton,
} from './support/phone.tsx';

async function launchSignedOut() {
  const phone = createPhone();
  phone.secrets.clear();
  await phone.launchApp();
}

it('takes a new grower through the code and the role to the empty list', async () => {
  await launchSignedOut();
  await signIn('new@example.com');
  await fillField('Your name', 'Anna Berg');
  await tapButton('Continue');
  expect(screen.getByRole('button', { name: 'Add your first vineyard' })).toBeVisible();
});

it('keeps the form after a wrong code', async () => {
  await launchSignedOut();
  await signIn('sofia@example.com', '000000');
  expect(screen.getByText('This code is wrong or has expired.')).toBeVisible();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('000000');
});

it('returns to sign-in on a 401', async () => {
  const phone = createPhone();
  phone.server.failures.listVineyards = new ApiError(401, 'Sign in again.');
  await phone.launchApp();
  expect(screen.getByLabelText('E-mail address')).toBeVisible();
});

it.each([
  ['grower', 'Products'],
  ['technician', 'Visits'],
  ['org_manager', 'Board'],
])('gives the role %s the tab %s', async (role, tabName) => {
  await createPhone({ role }).launchApp();
  expect(screen.getByLabelText(tabName)).toBeVisible();
});

it('registers the push token once there is a vineyard', async () => {
  const { server } = await launchWithVineyard();
  expect([...server.pushTokens]).toEqual(['ExponentPushToken[test]']);
});

it('revokes the session of an offline sign-out on reconnect', async () => {
  const { server, user, setOnline } = await launchWithVineyard();
  await setOnline(false);
  await signOut();
  await setOnline(true);
  expect(server.revokedUserIds).toEqual([user.id]);
});

it('reverts a notification switch that cannot be saved', async () => {
  const { setOnline } = await launchWithVineyard();
  await openTab('Settings');
  await setOnline(false);
  // Testing Library does not recognise Android's native switch, so this queries the component.
  const getSwitch = () => screen.UNSAFE_getByProps({ 'aria-label': 'Weeds' });
  fireEvent(getSwitch(), 'valueChange', true);
  await advanceTime();
  await tapButton('OK');
  expect(getSwitch().props.value).toBe(false);
});
