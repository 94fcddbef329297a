import { buildFeeFile, previewFees } from '../support/fees';

/** Fills the route's `[id]` from the first item of an API list that satisfies `predicate`. */
function fromList(listPath, predicate = Boolean) {
  return async (user, route) => route.replace('[id]', (await findItem(user, listPath, predicate)).id);
}

async function findItem(user, listPath, predicate = Boolean) {
  return (await user.get(listPath)).items.find(predicate);
}

async function fromFeeMonth(user, route) {
  const { month } = route.startsWith('/manager') ? await findItem(user, '/fee-months') : (await user.get('/home')).fee;
  return route.replace('[month]', month);
}

async function fromFeeImport(manager, route) {
  const { month } = await findItem(manager, '/fee-months');
  return route.replace(
    '[id]',
    (
      await previewFees(
        manager,
        month,
        buildFeeFile([
          ['303', 480_000],
          ['304', 52_000],
        ]),
      )
    ).id,
  );
}

async function fromHousehold(manager, route) {
  const { id } = await findItem(manager, '/household-parking?search=101-1203');
  return route.includes('[id]') ? route.replace('[id]', id) : `${route}?id=${id}&subject=101동 1203호`;
}

async function fromSession(manager, route) {
  const facility = await findItem(manager, '/facilities', isPilates);
  const firstDate = new Date().toISOString().slice(0, 10);
  const session = await findItem(
    manager,
    `/facilities/${facility.id}/sessions?firstDate=${firstDate}`,
    ({ bookedCount }) => bookedCount > 0,
  );
  return route.replace('[id]', session.id);
}

async function fromCoupon(manager, route) {
  const { id } = await findItem(manager, '/places?category=shop', isBakery);
  if (!route.includes('[id]')) return `${route}?placeId=${id}`;
  return route.replace('[id]', (await manager.get(`/places/${id}`)).coupons[0].id);
}

const isPilates = ({ name }) => name === '필라테스';
const isBakery = ({ name }) => name === '밀밭 베이커리';
const fromFacility = fromList('/facilities', isPilates);
const fromPlace = fromList('/places?category=shop', isBakery);
const fromOpenVote = fromList('/votes?phase=open');
const fromClosedVote = fromList('/votes?phase=closed', ({ title }) => title.includes('놀이터'));
const fromPost = fromList('/posts', ({ photoUrls }) => photoUrls.length > 0);

/** A route is a string, or a pair with the function that finds its path in the demo data. */
const routesByLogin = {
  visitor: ['/introduction', '/sign-in', '/sign-up', '/reset-password'],
  newcomer: [
    '/join',
    [
      '/join/[id]',
      async (user, route) => `${await fromList('/complexes?search=한빛')(user, route)}?name=한빛마을 푸른숲아파트`,
    ],
    '/invitation',
  ],
  applicant: ['/waiting', '/notices', '/fees'],
  resident: [
    '/',
    '/community',
    '/parking',
    '/my',
    '/+not-found',
    '/shortcuts',
    '/manager/members',
    '/account/delete',
    '/account/devices',
    '/account/household',
    '/account/move-in',
    '/account/password',
    '/account/permissions',
    '/account/profile',
    '/account/support',
    '/account/support/new',
    '/notices',
    ['/notices/[id]', fromList('/notices')],
    '/calendar',
    '/broadcasts',
    ['/broadcasts/[id]', fromList('/broadcasts')],
    '/notifications',
    '/notifications/settings',
    '/entry',
    '/entry/history',
    '/home-devices',
    '/calls',
    '/fees',
    ['/fees/[month]', fromFeeMonth],
    '/fees/certificate',
    '/vehicles/new',
    '/visitors/new',
    ['/visitors/[id]', fromList('/visitor-passes')],
    ['/visitors/[id]/edit', fromList('/visitor-passes', ({ status }) => status === 'scheduled')],
    '/gate-records',
    '/plate-check',
    '/facilities',
    ['/facilities/[id]', fromFacility],
    '/moves',
    '/moves/new',
    '/votes',
    ['/votes/[id]', fromOpenVote],
    ['/votes/[id]/record', fromClosedVote],
    '/posts',
    '/posts/new',
    ['/posts/[id]', fromPost],
    ['/posts/[id]/edit', fromList('/posts', ({ topic }) => topic === 'lostAndFound')],
    '/market',
    '/market/new',
    ['/market/[id]', fromList('/listings')],
    ['/market/[id]/edit', fromList('/listings?mine=true')],
    '/chats',
    ['/chats/[id]', fromList('/chats')],
    '/blocked-users',
    '/complaints',
    '/complaints/new',
    ['/complaints/[id]', fromList('/complaints')],
    '/chargers',
    '/shop',
    ['/shop/[id]', fromList('/deals')],
    ['/shop/[id]/checkout', fromList('/deals')],
    '/nearby',
    ['/nearby/[id]', fromPlace],
    '/coupons',
    '/contacts',
    '/documents',
    '/parcels',
    '/fire-inspection',
    '/fire-inspection/checklist',
  ],
  guard: [
    '/',
    '/parking',
    ['/plate-check', (_guard, route) => `${route}?plate=34나5678`],
    '/gate-records',
    '/visitors/unannounced',
    '/parcels',
    '/parcels/new',
    '/calls',
    '/calls/household',
    '/entry',
  ],
  manager: [
    '/',
    '/community',
    '/account',
    '/manager/office',
    '/manager/staff',
    '/manager/audit',
    '/manager/invitations',
    '/manager/members',
    ['/manager/members/[id]', fromList('/members?status=pending')],
    '/manager/units',
    '/manager/units/generate',
    '/manager/units/import',
    ['/manager/units/[id]', fromList('/units?search=101-1203')],
    ['/manager/units/[id]/edit', fromList('/units?search=101-1203')],
    ['/manager/households/move-in', fromHousehold],
    ['/manager/households/move-out', fromHousehold],
    ['/manager/households/transfer', fromHousehold],
    '/notices',
    ['/notices/[id]', fromList('/notices')],
    '/manager/notices/new',
    ['/manager/notices/[id]', fromList('/notices')],
    ['/manager/notices/unread/[id]', fromList('/notices')],
    '/broadcasts',
    ['/broadcasts/[id]', fromList('/broadcasts')],
    '/manager/broadcasts/new',
    '/manager/doors',
    '/manager/doors/new',
    ['/manager/doors/[id]', fromList('/door-devices')],
    ['/manager/doors/[id]/edit', fromList('/door-devices')],
    '/manager/access-log',
    '/manager/intercoms',
    '/manager/home-devices',
    '/manager/home-devices/new',
    '/manager/fees',
    '/manager/fees/upload',
    '/manager/fees/lookup',
    ['/manager/fees/unit', (_manager, route) => `${route}?building=101&number=1203`],
    ['/manager/fees/months/[month]', fromFeeMonth],
    ['/manager/fees/certificates/[id]', fromHousehold],
    ['/manager/fees/imports/[id]', fromFeeImport],
    ['/manager/fees/imports/[id]/columns', fromFeeImport],
    '/manager/parking',
    '/manager/parking/cameras',
    '/manager/parking/cameras/new',
    '/manager/parking/charges',
    '/manager/parking/claims',
    '/manager/parking/settings',
    '/manager/parking/households',
    ['/manager/parking/households/[id]', fromHousehold],
    ['/manager/parking/households/[id]/terms', fromHousehold],
    ['/manager/parking/households/[id]/vehicle', fromHousehold],
    '/facilities',
    ['/facilities/[id]', fromFacility],
    '/manager/facilities/new',
    ['/manager/facilities/[id]/edit', fromFacility],
    ['/manager/facilities/[id]/sessions', fromFacility],
    ['/manager/sessions/[id]', fromSession],
    ['/manager/sessions/[id]/book', fromSession],
    ['/manager/sessions/[id]/capacity', fromSession],
    '/manager/moves',
    '/manager/moves/settings',
    '/votes',
    ['/votes/[id]', fromClosedVote],
    '/manager/votes/new',
    ['/manager/votes/[id]/edit', fromList('/votes?phase=preparing')],
    ['/manager/votes/[id]/voters', fromOpenVote],
    ['/manager/votes/[id]/count', fromList('/votes?phase=closed', ({ title }) => title.includes('동대표'))],
    '/manager/reports',
    '/complaints',
    ['/complaints/[id]', fromList('/complaint-queue?status=received')],
    '/manager/charger-districts',
    '/contacts',
    '/manager/contacts/new',
    ['/manager/contacts/[id]', fromList('/contacts')],
    '/shop',
    '/manager/deals/new',
    ['/manager/deals/[id]', fromList('/deals')],
    '/manager/documents/new',
    ['/manager/documents/[id]', fromList('/documents')],
    '/nearby',
    '/manager/places/new',
    '/manager/places/import',
    ['/manager/places/[id]', fromPlace],
    ['/manager/coupons/new', fromCoupon],
    ['/manager/coupons/[id]', fromCoupon],
    '/manager/fire-inspections',
    '/manager/fire-inspections/new',
    ['/manager/fire-inspections/[id]', fromList('/fire-inspections')],
    ['/manager/fire-inspections/[id]/edit', fromList('/fire-inspections')],
  ],
};

/** `visitor` is signed out, and `newcomer` is a new account without a membership. The others are test logins. */
export const visits = Object.entries(routesByLogin).flatMap(([login, routes]) =>
  routes.map((entry) => {
    const [route, findPath] = [entry].flat();
    return { login, route, findPath };
  }),
);

export const redirectingRoutes = ['/calls/[id]'];
