const complex = {
  id: 'complex-1',
  name: '푸른숲아파트',
  address: '서울특별시 성동구 한빛로 77',
  latitude: 37.5465,
  longitude: 127.0145,
  timezone: 'Asia/Seoul',
};

export function buildProfile(access, membership = {}) {
  const isStaff = access === 'manager' || access === 'guard';
  return {
    id: 'user-1',
    email: 'user@example.test',
    nickname: '솔이네',
    access,
    membership:
      access === 'user'
        ? undefined
        : {
            id: 'membership-1',
            status: access === 'applicant' ? 'pending' : 'verified',
            name: '홍길동',
            complex,
            createdAt: '2027-03-09T01:00:00Z',
            ...(!isStaff && { unit: { building: '101', number: '1203' }, floor: 12 }),
            ...membership,
          },
  };
}

export function buildHome(overrides = {}) {
  return { notices: [], doors: [], queues: [], unreadLinks: [], ...overrides };
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}
