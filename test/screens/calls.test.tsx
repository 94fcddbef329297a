import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSimulatedDevice } from '@/dev/device';

import { buildPage } from '../fake-api/factories';
import { FakeApi, Refusal } from '../fake-api/server';
import { buildStream, createCallDevice } from '../fake-api/webrtc';
import { renderApp } from '../support/render-app';

const ringingCall = {
  id: 'call-1',
  kind: 'fromOffice',
  video: true,
  status: 'ringing',
  involvement: 'invited',
  staffRole: 'manager',
  unit: { building: '101', number: '1203' },
  createdAt: '2027-03-10T01:00:00Z',
};
const activeCall = { ...ringingCall, status: 'active', involvement: 'answered' };
const availability = {
  isOfficeOpen: false,
  hasRecipient: true,
  opensAt: '09:00',
  closesAt: '18:00',
  weekdays: [1, 2],
  phone: '02-000-0000',
};

function createApi() {
  return new FakeApi()
    .on('GET /calls', () => buildPage([]))
    .on('GET /call-availability', () => availability)
    .on('GET /incoming-call', () => ({}))
    .on('POST /calls/:id/accept', () => ({ call: activeCall, iceServers: [] }))
    .on('POST /calls/:id/heartbeat', () => activeCall)
    .on('POST /calls/:id/signals', () => undefined)
    .on('POST /calls/:id/end', () => undefined);
}

async function renderRingingApp(callDevice = createCallDevice()) {
  const api = createApi().on('GET /incoming-call', () => ({ call: ringingCall }));
  await renderApp(api, '/calls', { adapters: { callDevice } });
  await screen.findByText('Incoming video call');
  return { api, callDevice };
}

async function renderConnectedCall() {
  const { api, callDevice } = await renderRingingApp();
  fireEvent.press(screen.getByRole('button', { name: 'Accept' }));
  await waitFor(() => expect(callDevice.connection.addTrack).toHaveBeenCalled());
  act(() => callDevice.connection.setConnectionState('connected'));
  return { api, callDevice };
}

it('shows the hours and the phone number outside office hours', async () => {
  await renderApp(createApi(), '/calls');

  expect(await screen.findByText('Outside office hours, the guards take your call')).toBeOnTheScreen();
  expect(screen.getByText(/09:00–18:00/)).toBeOnTheScreen();
  expect(screen.getByText('02-000-0000')).toBeOnTheScreen();
});

it('offers a call when the office hours fail to load', async () => {
  const api = createApi().on('GET /call-availability', () => Promise.reject(new Refusal(500, 'internal')));

  await renderApp(api, '/calls');

  expect(await screen.findByRole('button', { name: 'Voice call' })).toBeEnabled();
});

it('shows a busy line without opening the microphone', async () => {
  const callDevice = createCallDevice();
  const api = createApi().on('POST /calls', () => ({
    call: { ...ringingCall, status: 'busy', involvement: 'placed' },
    iceServers: [],
  }));
  useSimulatedDevice.setState({ permissions: { microphone: 'granted' } });
  await renderApp(api, '/calls', { adapters: { callDevice } });

  fireEvent.press(await screen.findByRole('button', { name: 'Voice call' }));

  expect(await screen.findByText('The line is busy')).toBeOnTheScreen();
  expect(callDevice.getUserMedia).not.toHaveBeenCalled();
});

it('stops ringing when another phone answers', async () => {
  const { api, callDevice } = await renderRingingApp();

  api.on('GET /incoming-call', () => ({}));
  act(() => api.publishEvent('calls'));

  await waitFor(() => expect(screen.queryByText('Incoming video call')).toBeNull());
  expect(callDevice.stopRingtone).toHaveBeenCalled();
});

it('says so when another phone accepted first', async () => {
  const { api } = await renderRingingApp();
  api.on('POST /calls/:id/accept', () => Promise.reject(new Refusal(409, 'call_answered_elsewhere')));

  fireEvent.press(screen.getByRole('button', { name: 'Accept' }));

  expect(await screen.findAllByText('Someone else answered first')).not.toHaveLength(0);
});

it('joins with voice only when the camera is denied', async () => {
  useSimulatedDevice.setState({ permissions: { camera: 'denied' } });

  const { callDevice } = await renderConnectedCall();

  expect(callDevice.getUserMedia.mock.calls).toEqual([[{ audio: true }]]);
  expect(screen.getByText(/you join without video/)).toBeOnTheScreen();
});

it('selects the speaker again when a video call connects', async () => {
  const { callDevice } = await renderConnectedCall();

  expect(callDevice.setSpeaker).toHaveBeenCalledWith(true);
});

it('shows a call that started ringing while the app was in the background', async () => {
  const api = createApi();
  await renderApp(api, '/calls', { adapters: { callDevice: createCallDevice() } });
  await screen.findByText('No calls yet');
  act(() => focusManager.setFocused(false));
  api.on('GET /incoming-call', () => ({ call: ringingCall }));

  act(() => focusManager.setFocused(true));

  expect(await screen.findByText('Incoming video call')).toBeOnTheScreen();
});

it('keeps a connected call open in the background', async () => {
  const { callDevice } = await renderConnectedCall();

  act(() => focusManager.setFocused(false));
  await act(() => jest.advanceTimersByTimeAsync(40_000));
  act(() => focusManager.setFocused(true));

  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(callDevice.connection.close).not.toHaveBeenCalled();
});

it('disables the audio track on mute', async () => {
  const { callDevice } = await renderConnectedCall();

  fireEvent.press(screen.getByRole('switch', { name: 'Mute' }));

  expect(callDevice.connection.addTrack.mock.calls[0][0]).toEqual({ kind: 'audio', enabled: false });
});

it('tells the other party when the camera is turned off', async () => {
  const { api } = await renderConnectedCall();

  fireEvent.press(screen.getByRole('switch', { name: 'Camera' }));

  await waitFor(() =>
    expect(api.getRequests('POST /calls/:id/signals').at(-1)?.body).toMatchObject({ type: 'camera', enabled: false }),
  );
});

it('fails a call that does not reconnect in 30 seconds', async () => {
  const { api, callDevice } = await renderConnectedCall();
  act(() => callDevice.connection.setConnectionState('disconnected'));
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(35_000));

  expect(screen.getByText('The call failed')).toBeOnTheScreen();
  expect(api.getRequests('POST /calls/:id/end')[0].body).toEqual({ failed: true });
});

it('releases devices that open after the call has ended', async () => {
  const callDevice = createCallDevice();
  const stream = buildStream({ audio: true });
  let resolveStream;
  callDevice.getUserMedia.mockReturnValue(new Promise((resolve) => (resolveStream = resolve)));
  await renderRingingApp(callDevice);
  fireEvent.press(screen.getByRole('button', { name: 'Accept' }));
  fireEvent.press(await screen.findByRole('button', { name: 'End call' }));

  await act(async () => resolveStream(stream));

  expect(callDevice.releaseStream).toHaveBeenCalledWith(stream);
});
