import { ChargerConnector, type ChargerStation, type ChargerStatus } from '@/lib/api/generated/madang.schemas';
import type { Tone } from '@/lib/theme';

export const statusTones: Record<ChargerStatus, Tone> = {
  available: 'success',
  inUse: 'warning',
  offline: 'neutral',
  unknown: 'neutral',
};

/** The connectors that any charger of `stations` has, most common type first. */
export function listConnectors(stations: ChargerStation[]): ChargerConnector[] {
  const present = new Set(stations.flatMap(({ chargers }) => chargers.flatMap(({ connectors }) => connectors)));
  return Object.values(ChargerConnector).filter((connector) => present.has(connector));
}

/** Keeps the chargers with `connector`, so that a station's available count is for that connector only. */
export function filterByConnector(stations: ChargerStation[], connector: ChargerConnector | 'all'): ChargerStation[] {
  if (connector === 'all') return stations;
  return stations
    .map((station) => ({
      ...station,
      chargers: station.chargers.filter(({ connectors }) => connectors.includes(connector)),
    }))
    .filter(({ chargers }) => chargers.length > 0);
}

export function findOldestUpdate(stations: ChargerStation[]): string | undefined {
  return stations.map(({ updatedAt }) => updatedAt).sort((first, second) => Date.parse(first) - Date.parse(second))[0];
}
