import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../fake-api/factories';
import { FakeApi, Refusal } from '../fake-api/server';
import { renderApp } from '../support/render-app';

const unit = { building: '101', number: '1203' };
const household = {
  id: 'household-1',
  unit,
  vehicles: [
    { id: 'vehicle-1', plate: '123가4567', model: '', monthlyFee: 0 },
    { id: 'vehicle-2', plate: '48너2091', model: '', monthlyFee: 0 },
  ],
  claimedPlates: [],
  allowance: 2,
  monthlyFee: 0,
  nextMonthlyFee: 20000,
};

function createResidentApi() {
  return new FakeApi()
    .on('GET /vehicles', () => household)
    .on('GET /visitor-passes', () => buildPage([]))
    .on('GET /visitor-summary', () => ({
      counts: {},
      recentVisitors: [{ plate: '91주6205', memo: '기사님', nights: 2 }],
    }))
    .on('POST /visitor-passes', () => ({ id: 'pass-1' }));
}

async function submitPlate(plate, buttonName) {
  fireEvent.changeText(await screen.findByLabelText('Plate number'), plate);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

it('shows the allowance as used free slots', async () => {
  await renderApp(createResidentApi(), '/parking');

  expect(await screen.findByText('2 of 2 free slots')).toBeOnTheScreen();
});

it('shows one error when neither vehicles nor visitors load', async () => {
  await renderApp(new FakeApi(), '/parking');
  await screen.findByText('Register a visitor');

  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));

  expect(screen.getAllByRole('button', { name: 'Try again' })).toHaveLength(1);
});

it('shows the new fee before a vehicle is added', async () => {
  await renderApp(createResidentApi(), '/vehicles/new');

  expect(await screen.findByText('The monthly fee becomes ₩20,000')).toBeOnTheScreen();
});

it('offers no vehicle form at the maximum count', async () => {
  const api = createResidentApi().on('GET /vehicles', () => ({ ...household, nextMonthlyFee: undefined }));

  await renderApp(api, '/vehicles/new');

  expect(await screen.findByText('The vehicle limit is reached')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Plate number')).toBeNull();
});

it('keeps a refused plate and explains the refusal', async () => {
  const refusal = new Refusal(400, 'plate_latin_letters', [{ field: 'plate', code: 'plate_latin_letters' }]);
  await renderApp(
    createResidentApi().on('POST /vehicles', () => Promise.reject(refusal)),
    '/vehicles/new',
  );

  await submitPlate('12rk3456', 'Add vehicle');

  expect(await screen.findByText('Check the marked field')).toBeOnTheScreen();
  expect(screen.getAllByText(/Switch to the Korean keyboard/)).not.toHaveLength(0);
  expect(screen.getByLabelText('Plate number')).toHaveDisplayValue('12rk3456');
});

it('registers a recent visitor for today with one tap', async () => {
  const api = createResidentApi();
  await renderApp(api, '/visitors/new');

  fireEvent.press(await screen.findByRole('button', { name: 'Add today' }));

  await waitFor(() => expect(api.getRequests('POST /visitor-passes')).toHaveLength(1));
  expect(api.getRequests('POST /visitor-passes')[0].body).toEqual({
    plate: '91주6205',
    memo: '기사님',
    nights: 2,
    visitDate: '2027-03-10',
  });
});

it('sends weekdays instead of nights for a repeating pass', async () => {
  const api = createResidentApi();
  await renderApp(api, '/visitors/new');
  fireEvent.press(await screen.findByRole('switch', { name: 'Repeat weekly' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Tue' }));

  await submitPlate('305하8812', 'Register');

  await waitFor(() => expect(api.getRequests('POST /visitor-passes')).toHaveLength(1));
  expect(api.getRequests('POST /visitor-passes')[0].body).toEqual({
    plate: '305하8812',
    memo: '',
    visitDate: '2027-03-10',
    repeat: { weekdays: [2], until: '2027-06-10' },
  });
});

it('marks a fee tier that is lower than the one before', async () => {
  const settings = { allowance: 1, extraVehicleFee: 0, feeTiers: [0, 20000, 220000] };
  await renderApp(
    new FakeApi('manager').on('GET /parking-settings', () => settings),
    '/manager/parking/settings',
  );

  fireEvent.changeText(await screen.findByLabelText('Total for 3 vehicles'), '10000');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('It cannot be less than the tier before')).toBeOnTheScreen();
});
