import * as Location from 'expo-location';

import { location } from '@/lib/adapters/native/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const earlier = { latitude: 37.56, longitude: 126.97 };
const current = { latitude: 37.54, longitude: 127.01 };

function storeFix(ageMs) {
  Location.getLastKnownPositionAsync.mockImplementation(async ({ maxAge }) =>
    ageMs <= maxAge ? { coords: earlier } : null,
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

it('uses a fix of the last seconds without requesting one', async () => {
  storeFix(5000);

  expect(await location.getPosition()).toEqual(earlier);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('prefers a new fix to one from the drive home', async () => {
  storeFix(3 * 60_000);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...current, accuracy: 30 } });

  expect(await location.getPosition()).toEqual(current);
});

it('uses the fix from the way in when no new one arrives', async () => {
  storeFix(3 * 60_000);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const position = location.getPosition();
  await jest.advanceTimersByTimeAsync(4000);

  expect(await position).toEqual(earlier);
});

it('ignores a new fix from a cell tower', async () => {
  storeFix(3 * 60_000);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...current, accuracy: 1500 } });

  expect(await location.getPosition()).toEqual(earlier);
});

it('has no position when location services fail', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('services are off'));
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('services are off'));

  expect(await location.getPosition()).toBeUndefined();
});
