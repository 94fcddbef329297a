import { Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { callAdapters } from '@/lib/adapters/native/calls';

jest.mock('react-native-webrtc', () => ({}));
jest.mock('react-native-incall-manager', () => ({ startRingtone: jest.fn(), stopRingtone: jest.fn() }));

it('stops the ringtone together with the repeating vibration', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  const cancel = jest.spyOn(Vibration, 'cancel').mockImplementation();

  const stopRingtone = callAdapters.callDevice.startRingtone();
  stopRingtone();

  expect(vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  expect(cancel).toHaveBeenCalled();
  expect(InCallManager.stopRingtone).toHaveBeenCalled();
});

it('frees the native stream after stopping its tracks', () => {
  const track = { stop: jest.fn() };
  const stream = { getTracks: () => [track], release: jest.fn() };

  callAdapters.callDevice.releaseStream(stream);

  expect(track.stop).toHaveBeenCalled();
  expect(stream.release).toHaveBeenCalled();
});
