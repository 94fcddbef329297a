import InCallManager from 'react-native-incall-manager';

import { callAdapters } from '@/lib/adapters/native/calls';

jest.mock('react-native-webrtc', () => ({}));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));

const { callDevice } = callAdapters;

it('vibrates for as long as the ringtone plays', () => {
  callDevice.startRingtone();

  const [, patternMs, , seconds] = InCallManager.startRingtone.mock.lastCall;
  expect(patternMs.reduce((sum, durationMs) => sum + durationMs)).toBe(seconds * 1000);
});

it('stops the ringtone with the returned function', () => {
  const stopRingtone = callDevice.startRingtone();

  stopRingtone();

  expect(InCallManager.stopRingtone).toHaveBeenCalled();
});

it.each([
  { video: false, isOn: true, expectedFlag: true },
  { video: false, isOn: false, expectedFlag: null },
  { video: true, isOn: true, expectedFlag: null },
  { video: true, isOn: false, expectedFlag: false },
])('forces a route only against the default of the call: %j', ({ video, isOn, expectedFlag }) => {
  callDevice.startAudio({ video, playsRingback: false });

  callDevice.setSpeaker(isOn);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(expectedFlag);
});

it('frees the native stream after stopping its tracks', () => {
  const track = { stop: jest.fn() };
  const stream = { getTracks: () => [track], release: jest.fn() };

  callDevice.releaseStream(stream);

  expect(track.stop).toHaveBeenCalled();
  expect(stream.release).toHaveBeenCalled();
});
