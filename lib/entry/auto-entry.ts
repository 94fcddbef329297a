import type { Coordinates } from '@/lib/adapters/types/core';
import type { BeaconSample } from '@/lib/adapters/types/entry';
import type { Door } from '@/lib/api/generated/madang.schemas';
import { getDistanceMeters } from '@/lib/utils/distance';

export const SAMPLE_WINDOW_MS = 3000;
export const COMPLEX_RADIUS_METERS = 150;
const MIN_SAMPLE_COUNT = 3;
const RESET_MARGIN_DB = 10;
const RESET_DURATION_MS = 60_000;
/** iOS runs a geofence task for about 10 s. A position alone is no proof of leaving, because it drifts indoors. */
const AWAY_RESET_DURATION_MS = 5000;

export type TimedSample = BeaconSample & { time: number };

/** The doors that were opened on the current approach. Each has the milliseconds scanned since its signal was last strong. */
export type TriggeredDoors = Record<string, number>;

/** Where the phone is in relation to the complex. */
export type Proximity = 'near' | 'away' | 'unknown';

export type Observation = { doors: Door[]; samples: TimedSample[]; now: number };

type AutoEntryInput = Observation & {
  /** The scanning time since the previous call. */
  scannedMs: number;
  isEnabled: boolean;
  proximity: Proximity;
};

/** The door whose median signal exceeds its threshold by the most, if any door is in range. */
export function findNearestDoor(observation: Observation): Door | undefined {
  let nearest: { door: Door; margin: number } | undefined;
  for (const door of observation.doors) {
    const signals = listSignals(door, observation);
    if (signals.length < MIN_SAMPLE_COUNT) continue;
    const margin = getMedian(signals) - door.rssiThreshold;
    if (margin > (nearest?.margin ?? 0)) nearest = { door, margin };
  }
  return nearest?.door;
}

/** Decides one step of auto entry. The nearest door opens once per approach. */
export function advanceAutoEntry(
  previous: TriggeredDoors,
  input: AutoEntryInput,
): { triggeredDoors: TriggeredDoors; doorToOpen?: Door } {
  const triggeredDoors: TriggeredDoors = {};
  const resetDurationMs = input.proximity === 'away' ? AWAY_RESET_DURATION_MS : RESET_DURATION_MS;
  for (const door of input.doors) {
    const previousWeakMs = previous[door.id];
    if (previousWeakMs === undefined) continue;
    const weakMs = isSignalWeak(door, input) ? previousWeakMs + input.scannedMs : 0;
    if (weakMs < resetDurationMs) triggeredDoors[door.id] = weakMs;
  }
  const door = findNearestDoor(input);
  if (!door || door.id in triggeredDoors || !input.isEnabled || input.proximity !== 'near') return { triggeredDoors };
  return { triggeredDoors: { ...triggeredDoors, [door.id]: 0 }, doorToOpen: door };
}

/** `complexPositions` has the position of the complex and those of its doors. */
export function isPositionNearComplex(position: Coordinates, complexPositions: Coordinates[]): boolean {
  return complexPositions.some((point) => getDistanceMeters(position, point) <= COMPLEX_RADIUS_METERS);
}

function isSignalWeak(door: Door, observation: Observation): boolean {
  const signals = listSignals(door, observation);
  return signals.length === 0 || getMedian(signals) < door.rssiThreshold - RESET_MARGIN_DB;
}

/** A value of 0 dBm or more is the radio's code for "unavailable". */
function listSignals(door: Door, { samples, now }: Observation): number[] {
  return samples
    .filter(({ beaconId, rssi, time }) => beaconId === door.beaconId && rssi < 0 && now - time < SAMPLE_WINDOW_MS)
    .map(({ rssi }) => rssi);
}

function getMedian(values: number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  const middle = sorted.slice(Math.floor((sorted.length - 1) / 2), Math.floor(sorted.length / 2) + 1);
  return middle.reduce((sum, value) => sum + value) / middle.length;
}
