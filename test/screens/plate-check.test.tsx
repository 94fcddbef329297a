import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../fake-api/server';
import { renderApp } from '../support/render-app';

const unit = { building: '101', number: '1203' };
const pass = { id: 'pass-1', plate: '12가3456', memo: '', unit, visitDate: '2027-03-09', lastDate: '2027-03-10' };

function createGuardApi(result, details = {}) {
  return new FakeApi('guard')
    .on('GET /plate-candidates', () => ({ items: ['12가3456', '12거3456'] }))
    .on('POST /plate-checks', ({ body }) => ({
      result,
      plate: body.plate,
      details: { passes: [], earlierUnknownTimes: [], ...details },
    }));
}

async function submitPlate(plate) {
  fireEvent.changeText(await screen.findByLabelText('Plate number'), plate);
  fireEvent.press(screen.getByRole('button', { name: 'Check' }));
}

it('hides a result as soon as the plate is edited', async () => {
  await renderApp(
    new FakeApi().on('POST /plate-checks', () => ({ result: 'registered', plate: '12가3456' })),
    '/plate-check',
  );
  await submitPlate('12가3456');
  await screen.findByText('Registered');

  fireEvent.changeText(screen.getByLabelText('Plate number'), '12가3457');

  expect(screen.queryByText('Registered')).toBeNull();
});

it('lists candidates and gives no result for four digits', async () => {
  const api = new FakeApi('guard').on('GET /plate-candidates', () => ({ items: ['48너2091'] }));
  await renderApp(api, '/plate-check');

  await submitPlate('2091');

  expect(await screen.findByText('48너 2091')).toBeOnTheScreen();
  expect(api.getRequests('POST /plate-checks')).toHaveLength(0);
});

it('lets a resident start a complaint about an unknown plate', async () => {
  const api = new FakeApi().on('POST /plate-checks', () => ({ result: 'unknown', plate: '12가3456' }));
  await renderApp(api, '/plate-check');
  await submitPlate('12가3456');

  fireEvent.press(await screen.findByText('Report illegal parking'));

  expect(screen).toHavePathname('/complaints/new');
  expect(screen).toHaveSearchParams({ plate: '12가3456' });
});

it('suggests a known plate with the same digits for an unknown one', async () => {
  await renderApp(createGuardApi('unknown'), '/plate-check');

  await submitPlate('12가3456');

  await screen.findByText('Unknown');
  expect(await screen.findByRole('button', { name: /12거 3456/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /12가 3456/ })).toBeNull();
});

it('offers no complaint about a visitor who left on a valid pass', async () => {
  await renderApp(createGuardApi('unknown', { passes: [{ ...pass, status: 'done' }] }), '/plate-check');

  await submitPlate('12가3456');

  expect(await screen.findByText('Its pass is still valid, so it can come back in')).toBeOnTheScreen();
  expect(screen.queryByText('Report illegal parking')).toBeNull();
});

it("checks the plate with the keyboard's search key", async () => {
  await renderApp(createGuardApi('registered'), '/plate-check');
  fireEvent.changeText(await screen.findByLabelText('Plate number'), '12가3456');

  fireEvent(screen.getByLabelText('Plate number'), 'submitEditing');

  expect(await screen.findByText('Registered')).toBeOnTheScreen();
});

it('clears the result for the next plate', async () => {
  await renderApp(createGuardApi('registered'), '/plate-check');
  await submitPlate('12가3456');

  fireEvent.press(await screen.findByRole('button', { name: 'Check another plate' }));

  await screen.findByRole('button', { name: 'Check' });
  expect(screen.getByLabelText('Plate number')).toHaveDisplayValue('');
});

it("opens a call to a registered car's household", async () => {
  await renderApp(createGuardApi('registered', { owner: { unit, model: '' } }), '/plate-check');
  await submitPlate('12가3456');

  fireEvent.press(await screen.findByRole('button', { name: 'Call a household' }));

  expect(screen).toHavePathname('/calls/household');
  expect(screen).toHaveSearchParams(unit);
});
