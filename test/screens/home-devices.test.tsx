import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApi, Refusal } from '../fake-api/server';
import { renderApp, setOnline } from '../support/render-app';

const COMMAND_ROUTE = 'PUT /home-devices/:id/command';
const light = { id: 'light', room: '거실', name: '조명', type: 'light', online: true, on: false, commandState: 'idle' };
const heating = {
  ...light,
  id: 'heating',
  name: '난방',
  type: 'heating',
  on: true,
  setpoint: 22,
  setpointRange: { min: 10, max: 25 },
};

function createApi(...items) {
  return new FakeApi()
    .on('GET /home-devices', () => ({ items }))
    .on(COMMAND_ROUTE, ({ body }) => ({ ...items[0], ...body }));
}

function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

it('sends rapid setpoint taps as one bounded command', async () => {
  const api = createApi(heating);
  await renderApp(api, '/home-devices');
  const raiseButton = await screen.findByRole('button', { name: 'Raise 거실 난방' });

  for (let tapCount = 0; tapCount < 5; tapCount++) {
    fireEvent.press(raiseButton);
    await advanceTime(200);
  }
  await advanceTime(1000);

  expect(api.getRequests(COMMAND_ROUTE).map(({ body }) => body)).toEqual([{ on: true, setpoint: 25 }]);
});

it('fails a command after 10 s even while the server is down', async () => {
  const api = createApi(light);
  await renderApp(api, '/home-devices');
  const lightSwitch = await screen.findByRole('switch', { name: '거실 조명' });
  api.on(COMMAND_ROUTE, () => ({
    ...light,
    commandState: 'pending',
    pendingCommand: { on: true, remainingMs: 10_000 },
  }));
  api.on('GET /home-devices', () => Promise.reject(new Refusal(503, 'unavailable')));

  fireEvent.press(lightSwitch);
  await advanceTime(9500);
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  await advanceTime(1000);

  expect(await screen.findByText('Failed · Off')).toBeOnTheScreen();
  expect(lightSwitch).not.toBeChecked();
});

it('disables the controls of an offline device', async () => {
  await renderApp(createApi({ ...heating, online: false }), '/home-devices');

  expect(await screen.findByRole('switch', { name: '거실 난방' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Lower 거실 난방' })).toBeDisabled();
});

it('disables the controls while the phone is offline', async () => {
  await renderApp(createApi(light), '/home-devices');
  await screen.findByRole('switch', { name: '거실 조명' });

  await setOnline(false);

  expect(screen.getByRole('switch', { name: '거실 조명' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Turn everything off' })).toBeDisabled();
});

it('names how many devices did not turn off', async () => {
  const items = [light, { ...heating, commandState: 'failed' }];
  await renderApp(
    createApi(...items).on('POST /home-device-shutdowns', () => ({ items })),
    '/home-devices',
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Turn everything off' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Turn off' }));

  expect(await screen.findByText('1 device could not be confirmed off')).toBeOnTheScreen();
});
