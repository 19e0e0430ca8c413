import { ApiError } from '@rowrose/contract';
import { screen } from '@testing-library/react-native';
import { createPhone, fillField, launchWithVineyard, tapButton } from './support/phone.tsx';

async function fillNewVineyard(units = 'metric') {
  const phone = createPhone({ units });
  await phone.launchApp();
  await tapButton('Add your first vineyard');
  await fillField('Name', ' Creek Block ');
  await fillField(/^Area/, '2,5');
  await fillField('Search by name or synonym', 'shiraz');
  await tapButton(/Syrah/);
  await fillField(/^Location/, '34.53 S, 138.95 E');
  return phone;
}

it('saves typed input and opens the dashboard', async () => {
  const { server } = await fillNewVineyard();
  await tapButton('Save vineyard');
  expect(server.vineyards).toMatchObject([
    { name: 'Creek Block', area_ha: 2.5, variety_id: 'syrah', lat: -34.53, lon: 138.95 },
  ]);
  expect(screen.getByText('Infections')).toBeVisible();
});

it.each([403, 422])("shows the server's message for a %i and keeps the form", async (status) => {
  const { server } = await fillNewVineyard();
  server.failures.createVineyard = new ApiError(status, 'Refused by the server.');
  await tapButton('Save vineyard');
  expect(screen.getByText('Refused by the server.')).toBeVisible();
  expect(screen.getByLabelText(/^Area/)).toHaveDisplayValue('2,5');
});

it('refuses latitude 91', async () => {
  await fillNewVineyard();
  await fillField(/^Location/, '91, 7');
  await tapButton('Save vineyard');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a latitude between -90 and 90.');
});

it('asks for typed coordinates if the location permission is denied', async () => {
  await fillNewVineyard();
  await tapButton('Use my position');
  expect(screen.getByText(/Type the coordinates/)).toBeVisible();
});

it('asks before discarding typed input', async () => {
  await fillNewVineyard();
  await tapButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

it('says how many records a deletion removes, and offers their export', async () => {
  const { server } = await launchWithVineyard();
  server.operations.set('first', {}).set('second', {});
  await tapButton(/River Terrace/);
  await tapButton('Edit vineyard');
  await tapButton('Delete vineyard');
  expect(screen.getByText(/with 2 register records/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Export the register first' })).toBeVisible();
});

describe('2.5 acres', () => {
  const AREA_HA = 2.5 * 0.40468564224;

  it('do not drift when reopened and saved five times', async () => {
    const { server } = await fillNewVineyard('imperial');
    await tapButton('Save vineyard');
    for (let count = 0; count < 5; count++) {
      await tapButton('Edit vineyard');
      expect(screen.getByLabelText('Area (ac)')).toHaveDisplayValue('2.5');
      await tapButton('Save vineyard');
    }
    expect(server.vineyards[0].area_ha).toBeCloseTo(AREA_HA, 12);
  });

  it.each([AREA_HA, 1])('or any other area (%f ha) can be treated as a whole', async (area_ha) => {
    const { server } = await launchWithVineyard({ area_ha }, { units: 'imperial' });
    await tapButton(/River Terrace/);
    await tapButton(/Log a spray/);
    await tapButton('Copper');
    await fillField('Dose', '2');
    await tapButton('Save operation');
    expect([...server.operations.values()]).toMatchObject([{ area_ha }]);
  });
});
