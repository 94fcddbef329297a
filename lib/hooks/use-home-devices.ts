import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { commandHomeDevice, listHomeDevices, turnOffHomeDevices } from '@/lib/api/generated/homedevices';
import type { HomeDevice, HomeDeviceCommand } from '@/lib/api/generated/madang.schemas';
import { persistedQueryOptions, queryClient } from '@/lib/api/query-client';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

const queryKey = ['homeDevices', 'own'];
/** Finds a confirmation even when its live event is lost. */
const PENDING_POLL_MS = 2000;

/** `commandDeadline` is on the phone's clock, and is present while a command is pending. */
export type TrackedDevice = HomeDevice & { commandDeadline?: number };

function addDeadline(device: HomeDevice): TrackedDevice {
  return { ...device, commandDeadline: device.pendingCommand && Date.now() + device.pendingCommand.remainingMs };
}

function updateCachedDevices(update: (device: TrackedDevice) => TrackedDevice): void {
  queryClient.setQueryData<TrackedDevice[]>(queryKey, (devices) => devices?.map(update));
  void queryClient.invalidateQueries({ queryKey });
}

/** A response can be older than the confirmation, so the list is also fetched again. */
function storeResponse(devices: HomeDevice[]): void {
  updateCachedDevices((cached) => devices.filter(({ id }) => id === cached.id).map(addDeadline)[0] ?? cached);
}

function failCommandsDueBy(deadline: number): void {
  updateCachedDevices((device) =>
    device.commandDeadline !== undefined && device.commandDeadline <= deadline
      ? { ...device, commandState: 'failed', pendingCommand: undefined, commandDeadline: undefined }
      : device,
  );
}

export function useHomeDevices(): UseQueryResult<TrackedDevice[]> {
  const query = useQuery({
    queryKey,
    queryFn: async () => (await listHomeDevices()).items.map(addDeadline),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.some((device) => device.pendingCommand) ? PENDING_POLL_MS : false),
    ...persistedQueryOptions,
  });
  // The phone applies the timeout too, so a command also fails on time while the server is unreachable.
  const nextDeadline = Math.min(...(query.data ?? []).flatMap((device) => device.commandDeadline ?? []));
  useEffect(() => {
    if (nextDeadline === Infinity) return undefined;
    const timer = setTimeout(() => failCommandsDueBy(nextDeadline), nextDeadline - Date.now());
    return () => clearTimeout(timer);
  }, [nextDeadline]);
  return query;
}

export function useCommandHomeDevice(id: string): ApiMutation<void, HomeDeviceCommand> {
  return useApiMutation({
    mutationFn: async (command: HomeDeviceCommand) => storeResponse([await commandHomeDevice(id, command)]),
  });
}

export function useTurnOffHomeDevices(): ApiMutation<void> {
  return useApiMutation({ mutationFn: async () => storeResponse((await turnOffHomeDevices()).items) });
}
