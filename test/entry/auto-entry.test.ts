import { advanceAutoEntry, isPositionNearComplex } from '@/lib/entry/auto-entry';
import { parseEddystoneUid } from '@/lib/entry/eddystone';

const SAMPLE_INTERVAL_MS = 500;
const lobby = { id: 'lobby', name: '공동현관', beaconId: 'a1', rssiThreshold: -70 };
const garage = { id: 'garage', name: '지하 출입구', beaconId: 'b2', rssiThreshold: -70 };

/** Synthetic traces with one value each 500 ms. null is a missed advertisement. */
const walkingUp = [-95, -91, null, -86, -82, -78, -73, -69, -66, -61, -63, -58, -57, -59];
const standing = [-58, -61, -57, -60, -59, -62];

function repeatTrace(trace, seconds) {
  return Array.from({ length: (seconds * 1000) / SAMPLE_INTERVAL_MS }, (_, index) => trace[index % trace.length]);
}

/** Replays one trace per beacon id, and returns the ids of the doors that opened. */
function replayTraces(traces, { triggeredDoors = {}, ...overrides } = {}) {
  const samples = [];
  const openedIds = [];
  const stepCount = Math.max(...Object.values(traces).map((trace) => trace.length));
  for (let index = 0; index < stepCount; index++) {
    const now = index * SAMPLE_INTERVAL_MS;
    for (const [beaconId, trace] of Object.entries(traces)) {
      if (typeof trace[index] === 'number') samples.push({ beaconId, rssi: trace[index], time: now });
    }
    const input = {
      doors: [lobby, garage],
      samples,
      now,
      scannedMs: SAMPLE_INTERVAL_MS,
      isEnabled: true,
      proximity: 'near',
    };
    const step = advanceAutoEntry(triggeredDoors, { ...input, ...overrides });
    triggeredDoors = step.triggeredDoors;
    if (step.doorToOpen) openedIds.push(step.doorToOpen.id);
  }
  return openedIds;
}

describe('advanceAutoEntry', () => {
  it('opens once when walking up', () => {
    expect(replayTraces({ a1: [...walkingUp, ...repeatTrace(standing, 90)] })).toEqual(['lobby']);
  });

  it('stays closed when passing by with a brief strong signal', () => {
    expect(replayTraces({ a1: [-92, -85, -80, -76, -68, -66, -75, -81, -86, -93] })).toEqual([]);
  });

  it('needs three samples within 3 s', () => {
    expect(replayTraces({ a1: repeatTrace([-55, null, null], 30) })).toEqual([]);
  });

  it('discards values of 0 dBm or more', () => {
    expect(replayTraces({ a1: [127, 127, 0, 127, -90, 127] })).toEqual([]);
  });

  it.each([
    ['away', ['lobby']],
    ['unknown', []],
  ])('after 6 s without a signal and with the position %s, the next approach opens %j', (proximity, expectedIds) => {
    const input = { doors: [lobby], samples: [], now: 0, scannedMs: 6000, isEnabled: true, proximity };

    const { triggeredDoors } = advanceAutoEntry({ lobby: 0 }, input);

    expect(replayTraces({ a1: walkingUp }, { triggeredDoors })).toEqual(expectedIds);
  });

  it('keeps the approach when the position drifts away while the signal stays', () => {
    const samples = [{ beaconId: 'a1', rssi: -72, time: 0 }];
    const input = { doors: [lobby], samples, now: 0, scannedMs: 6000, isEnabled: true, proximity: 'away' };

    expect(advanceAutoEntry({ lobby: 0 }, input).triggeredDoors).toEqual({ lobby: 0 });
  });

  it('does not reopen while sitting at home above the door', () => {
    const sitting = repeatTrace([...repeatTrace([-76, -78, null, -75], 90), ...repeatTrace([-67, -69], 10)], 1800);

    expect(replayTraces({ a1: [...walkingUp, ...sitting] })).toEqual(['lobby']);
  });

  it('does not reopen after less than 60 s of a weak signal', () => {
    expect(replayTraces({ a1: [...walkingUp, ...repeatTrace([-88], 50), ...walkingUp] })).toEqual(['lobby']);
  });

  it('reopens after 60 s of scanning without the beacon', () => {
    expect(replayTraces({ a1: [...walkingUp, ...repeatTrace([null], 63), ...walkingUp] })).toEqual(['lobby', 'lobby']);
  });

  it('does not count time without scanning', () => {
    const trace = [...repeatTrace([null], 600), ...walkingUp];

    expect(replayTraces({ a1: trace }, { triggeredDoors: { lobby: 0 }, scannedMs: 0 })).toEqual([]);
  });

  it('continues from the persisted weak time', () => {
    const trace = [...repeatTrace([null], 10), ...walkingUp];

    expect(replayTraces({ a1: trace }, { triggeredDoors: { lobby: 50_000 } })).toEqual(['lobby']);
  });

  it('opens only the nearer of two doors in range', () => {
    expect(replayTraces({ a1: repeatTrace([-67, -68], 20), b2: repeatTrace(standing, 20) })).toEqual(['garage']);
  });

  it('opens two doors in the order that they are reached', () => {
    const traces = { b2: [...walkingUp, ...repeatTrace([-77], 7)], a1: [...repeatTrace([-90], 7), ...walkingUp] };

    expect(replayTraces(traces)).toEqual(['garage', 'lobby']);
  });

  it('uses the threshold of the door', () => {
    expect(replayTraces({ a1: walkingUp }, { doors: [{ ...lobby, rssiThreshold: -50 }] })).toEqual([]);
  });

  it.each([{ isEnabled: false }, { proximity: 'away' }])('stays closed with %j', (condition) => {
    expect(replayTraces({ a1: walkingUp }, condition)).toEqual([]);
  });
});

describe('isPositionNearComplex', () => {
  const center = { latitude: 37.5465, longitude: 127.0145 };
  const moveNorth = (meters) => ({ ...center, latitude: center.latitude + meters / 111_195 });

  it('ends at 150 m', () => {
    expect([149, 151].map((meters) => isPositionNearComplex(moveNorth(meters), [center]))).toEqual([true, false]);
  });

  it('also counts from the position of a door', () => {
    expect(isPositionNearComplex(moveNorth(500), [center, moveNorth(400)])).toBe(true);
  });
});

describe('parseEddystoneUid', () => {
  const identifier = '00112233445566778899aabbccddeeff';
  const frame = [0x00, 0xee, ...Buffer.from(identifier, 'hex')];

  it('reads frames of 18 and 20 bytes', () => {
    expect([frame, [...frame, 0, 0]].map(parseEddystoneUid)).toEqual([identifier, identifier]);
  });

  it('ignores other frame types and lengths', () => {
    expect([[0x10, ...frame.slice(1)], frame.slice(0, 17), []].map(parseEddystoneUid)).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });
});
