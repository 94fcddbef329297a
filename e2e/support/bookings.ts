import { logIn } from './api';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The `YYYY-MM-DD` date in Seoul, `dayOffset` days from now. */
export function getSeoulDate(dayOffset) {
  return new Date(Date.now() + dayOffset * DAY_MS).toLocaleDateString('en-CA', { timeZone: 'Asia/Seoul' });
}

/** A new facility with one session of `capacity` seats at 19:00 in two days. */
export async function createFacilitySession(name, capacity) {
  const manager = await logIn('manager');
  const facility = await manager.post('/facilities', {
    name,
    location: '',
    description: '',
    opensDaysBefore: 7,
    opensAtTime: '09:00',
  });
  const date = getSeoulDate(2);
  const path = `/facilities/${facility.id}/sessions`;
  await manager.post(path, {
    firstDate: date,
    lastDate: date,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startTime: '19:00',
    durationMinutes: 50,
    capacity,
  });
  const [session] = (await manager.get(`${path}?firstDate=${date}`)).items;
  return { manager, facility, session };
}

/** Deletes the facilities that have no photo, which are those that tests created. */
export async function deleteTestFacilities() {
  const manager = await logIn('manager');
  for (const { id } of (await manager.get('/facilities')).items.filter(({ photoUrl }) => !photoUrl)) {
    const { items } = await manager.get(`/facilities/${id}/sessions?firstDate=${getSeoulDate(0)}`);
    for (const session of items.filter(({ bookedCount }) => bookedCount > 0)) {
      await manager.post(`/sessions/${session.id}/cancellation`, { reason: '휴강' });
    }
    await manager.send('DELETE', `/facilities/${id}`);
  }
}

/** Opens a household vote in building 108. */
export async function openVote(title) {
  const manager = await logIn('manager');
  const vote = await manager.post('/votes', {
    title,
    description: '',
    attachmentUrls: [],
    options: ['벚나무', '단풍나무'],
    scope: 'household',
    buildings: ['108'],
    opensAt: new Date().toISOString(),
    closesAt: new Date(Date.now() + DAY_MS).toISOString(),
  });
  await manager.post(`/votes/${vote.id}/publication`);
  return { manager, votePath: `/votes/${vote.id}` };
}
