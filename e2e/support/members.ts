import { createUser, logIn, readDevLog, runDevAction } from './api';

/** A new account with a pending request in the first demo complex. */
export async function createApplicant(building, number, nickname?, overrides = {}) {
  const { membership } = await (await logIn('manager')).get('/me');
  const user = await createUser(nickname);
  await user.post('/me/membership', {
    complexId: membership.complex.id,
    building,
    number,
    name: '홍길동',
    phone: '010-0000-0000',
    relation: 'owner',
    ...overrides,
  });
  return user;
}

/** A new verified resident. Give each test a unit of its own. */
export async function createResident(building, number, nickname?) {
  const user = await createApplicant(building, number, nickname);
  const { membership } = await user.get('/me');
  await (await logIn('manager')).post(`/members/${membership.id}/approval`);
  return user;
}

/** The manager's route for a unit such as `101-1203`. */
export async function findUnitPath(address) {
  const { items } = await (await logIn('manager')).get(`/units?search=${address}`);
  return `/manager/units/${items[0].id}`;
}

/** The first manager of a new complex without units. `name` must be unused. */
export async function createEmptyComplex(name) {
  const manager = await createUser();
  const { email } = await manager.get('/me');
  await runDevAction('create-complex', { name, managerEmail: email });
  const code = (await readDevLog('mail')).find((mail) => mail.To === email).Body;
  await manager.post('/me/invitation', { code, name: '정소장', phone: '010-0000-0002' });
  return manager;
}
