import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '@rowrose/contract';
import { screen } from '@testing-library/react-native';
import queueEntryV1 from './fixtures/queueEntryV1.json';
import { STORM } from './support/inMemoryServer.ts';
import {
  advanceTime,
  fillField,
  launchWithVineyard,
  openTab,
  signIn,
  signOut,
  tapButton,
} from './support/phone.tsx';

let phone;

function listServerDoses() {
  return [...phone.server.operations.values()].map(({ products }) => products[0].dose);
}

async function startSpray(doseText) {
  await tapButton('Add operation');
  await tapButton('Copper');
  await fillField('Dose', doseText);
}

async function logSpray(doseText, areaText = '5') {
  await startSpray(doseText);
  await fillField('Area treated (ha)', areaText);
  await tapButton('Save operation');
}

beforeEach(async () => {
  phone = await launchWithVineyard({ periods: [STORM, { from: '06-10T05', hours: 1, rainMm: 2 }] });
  await openTab('Register');
});

describe('the operation editor', () => {
  it('reads dose 1,5 and area 0,75 as decimals', async () => {
    await logSpray('1,5', '0,75');
    expect([...phone.server.operations.values()]).toMatchObject([
      { area_ha: 0.75, products: [{ dose: 1.5 }] },
    ]);
  });

  it('asks what 1,000 litres means', async () => {
    await startSpray('2');
    await fillField('Water volume (L/ha)', '1,000');
    await tapButton('Save operation');
    expect(screen.getByRole('alert')).toHaveTextContent(
      '1,000 could be 1000 or 1. Type one of those.',
    );
  });

  it('warns about a dose over the label maximum, and still saves it', async () => {
    await startSpray('9');
    expect(screen.getByText(/over the label maximum/)).toBeVisible();
    await tapButton('Save operation');
    expect(listServerDoses()).toEqual([9]);
  });

  it('warns about a withdrawn product, and shows the earliest harvest date', async () => {
    phone.server.products = [
      {
        ...phone.server.products[0],
        name: 'Old product',
        withdrawn: true,
        harvest_interval_days: 21,
      },
    ];
    await AsyncStorage.clear();
    await phone.launchApp();
    await openTab('Products');
    await tapButton(/Old product/);
    await tapButton('Add to an operation');
    expect(screen.getByText(/has been withdrawn/)).toBeVisible();
    expect(screen.getByText('Earliest harvest: 4 July 2024.')).toBeVisible();
  });

  it('asks for the start time of a spray on a rainy day', async () => {
    await startSpray('2');
    await fillField('Date', '2024-06-10');
    await tapButton('Save operation');
    expect(screen.getByRole('alert')).toHaveTextContent(/It rained on this day/);
  });

  it('does not assume the current time when it has rained today', async () => {
    phone.server.outputs.get(phone.vineyard.id).rain_dates.push('2024-06-13');
    await phone.launchApp();
    await openTab('Register');
    await logSpray('2');
    expect(listServerDoses()).toEqual([]);
    await tapButton('Just now');
    await tapButton('Save operation');
    expect(listServerDoses()).toEqual([2]);
  });

  it('repeats a spray from the verdict in three taps, with its dose, operator and water', async () => {
    await startSpray('2');
    await fillField('Operator', 'Luca');
    await fillField('Water volume (L/ha)', '400');
    await tapButton('Save operation');
    await openTab('Vineyards');
    await tapButton(/River Terrace/);
    for (const name of ['Log a spray', 'Copper', 'Save operation']) await tapButton(name);
    expect([...phone.server.operations.values()][1]).toMatchObject({
      operator: 'Luca',
      water_l_ha: 400,
      area_ha: 5,
      start_time: '08:00',
      products: [{ dose: 2 }],
    });
  });

  it('stays open and says so if the phone cannot store the record', async () => {
    await startSpray('2');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await tapButton('Save operation');
    expect(screen.getByText(/could not store the record/)).toBeVisible();
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('2');
  });
});

describe('two pending sprays', () => {
  beforeEach(async () => {
    await phone.setOnline(false);
    await logSpray('1');
    await logSpray('2', '3');
  });

  it('survive a restart and sync on reconnect', async () => {
    await phone.launchApp();
    await openTab('Register');
    expect(screen.getAllByText('Pending')).toHaveLength(2);
    await phone.setOnline(true);
    expect([listServerDoses(), screen.queryByText('Pending')]).toEqual([[1, 2], null]);
  });

  it('are retried after a 5xx', async () => {
    phone.server.failures.saveOperation = new ApiError(503, 'Unavailable');
    await phone.setOnline(true);
    phone.server.failures = {};
    await advanceTime(60_000);
    expect(listServerDoses()).toEqual([1, 2]);
  });

  it('arrive after a 401 and a new sign-in', async () => {
    phone.server.failures.saveOperation = new ApiError(401, 'Sign in again.');
    await phone.setOnline(true);
    phone.server.failures = {};
    await signIn(phone.user.email);
    expect(listServerDoses()).toEqual([1, 2]);
  });

  it('are never sent by another account', async () => {
    phone.server.addUser({ email: 'marco@example.com' });
    await signOut();
    await phone.setOnline(true);
    await signIn('marco@example.com');
    await advanceTime(60_000);
    expect(listServerDoses()).toEqual([]);
  });

  it('are mentioned at sign-out', async () => {
    await openTab('Settings');
    await tapButton('Sign out');
    expect(screen.getByText(/holds 2 unsent records/)).toBeVisible();
  });

  describe('when the vineyard has shrunk from 5 to 4 ha', () => {
    beforeEach(async () => {
      phone.vineyard.area_ha = 4;
      await phone.setOnline(true);
    });

    it('sync the later one past the refused one', () => {
      expect(listServerDoses()).toEqual([2]);
      expect(screen.getByText(/cannot be more than the vineyard's 4 ha/)).toBeVisible();
    });

    it('keep the refused one editable', async () => {
      await tapButton(/Not accepted/);
      await fillField('Area treated (ha)', '4');
      await tapButton('Save operation');
      expect(listServerDoses()).toEqual([2, 1]);
    });
  });
});

it('deletes a record offline and on the server after reconnecting', async () => {
  await logSpray('2');
  await phone.setOnline(false);
  await tapButton(/Copper 2 kg/);
  await tapButton('Delete operation');
  await tapButton('Delete');
  expect(screen.getByText('The register is empty')).toBeVisible();
  await phone.setOnline(true);
  expect(listServerDoses()).toEqual([]);
});

it('syncs a queue entry in storage format v1, beside an unreadable row', async () => {
  const { operation } = queueEntryV1;
  phone.vineyard.id = operation.vineyard_id;
  await AsyncStorage.setItem(`queue:v1:${phone.user.id}:unreadable`, '{"action');
  await AsyncStorage.setItem(
    `queue:v1:${phone.user.id}:${operation.id}`,
    JSON.stringify(queueEntryV1),
  );
  await phone.launchApp();
  expect(phone.server.operations.get(operation.id)).toMatchObject({
    ...operation,
    author_id: phone.user.id,
  });
});
