import { logIn, runDevAction } from './api';
import { createResident } from './members';

export const ENTRY_PERMISSIONS = { permissions: { bluetooth: 'granted', location: 'granted' } };

/** Makes the simulated phone receive the beacon of the user's door `name`. */
export async function walkUpToDoor(page, user, name) {
  const { beaconId } = (await user.get('/doors')).items.find((door) => door.name === name);
  await page.evaluate((id) => globalThis.madangBeacons.setState({ signals: { [id]: -55 } }), beaconId);
}

/** A resident of building 106 whose living room has a light and heating, both online and off. */
export async function createResidentWithDevices(number) {
  const devices = [
    { room: '거실', name: '조명', type: 'light' },
    { room: '거실', name: '난방', type: 'heating' },
  ];
  await (await logIn('manager')).post('/provisioned-devices', { buildings: ['106'], number, devices });
  await runDevAction('home-device-availability', { unit: `106-${number}`, online: true });
  return createResident('106', number);
}
