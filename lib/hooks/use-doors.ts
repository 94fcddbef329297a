import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listAccessLog, listDoors, listOwnAccessLog } from '@/lib/api/generated/doors';
import type { AccessLogEntry, Door, ListAccessLogParams } from '@/lib/api/generated/madang.schemas';
import { persistedQueryOptions } from '@/lib/api/query-client';
import { useNearestDoorStore } from '@/lib/entry/monitor';
import { type Opening, useOpeningStore } from '@/lib/entry/opening';
import { setEntryValue, useEntryValue } from '@/lib/entry/storage';

import { type PagedQuery, usePagedQuery } from './use-paged-query';

/** The entrances that the user may open. Each result is also stored for the beacon monitor. */
export function useDoors(enabled = true): Omit<UseQueryResult, 'data'> & { data: Door[] | undefined } {
  const query = useQuery({ queryKey: ['doors'], queryFn: () => listDoors(), enabled, ...persistedQueryOptions });
  const list = enabled ? query.data : undefined;
  useEffect(() => {
    if (list) setEntryValue('complexPositions', list.complexPositions);
  }, [list]);
  return { ...query, data: useRememberedDoors(list?.items) };
}

/** Stores `doors`, and returns the last stored list while they are undefined. */
export function useRememberedDoors(doors: Door[] | undefined): Door[] | undefined {
  const rememberedDoors = useEntryValue('doors');
  useEffect(() => {
    if (doors) setEntryValue('doors', doors);
  }, [doors]);
  return doors ?? rememberedDoors;
}

type DoorContext = {
  nearestDoor?: Door;
  /** The last used door, else the first, which is the household's own entrance. */
  defaultDoor?: Door;
  opening?: Opening;
};

export function useDoorContext(doors: Door[]): DoorContext {
  const nearestDoorId = useNearestDoorStore((state) => state.doorId);
  const opening = useOpeningStore((state) => state.opening);
  const lastDoorId = useEntryValue('lastDoorId');
  const findDoor = (id?: string): Door | undefined => doors.find((door) => door.id === id);
  return {
    nearestDoor: findDoor(nearestDoorId),
    defaultDoor: findDoor(lastDoorId) ?? doors[0],
    opening: findDoor(opening?.door.id) && opening,
  };
}

export function useOwnAccessLog(): PagedQuery<AccessLogEntry> {
  return usePagedQuery({ queryKey: ['accessLog', 'own'], fetchPage: (cursor) => listOwnAccessLog({ cursor }) });
}

export function useAccessLog(filter: ListAccessLogParams): PagedQuery<AccessLogEntry> {
  return usePagedQuery({
    queryKey: ['accessLog', filter],
    fetchPage: (cursor) => listAccessLog({ ...filter, cursor }),
  });
}
