import { focusManager } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/lib/adapters';
import { isHandsFreeEnabled, startGeofences } from '@/lib/entry/hands-free';
import { acquireEntryMonitor } from '@/lib/entry/monitor';
import { setEntryValue, useEntryValue } from '@/lib/entry/storage';
import { useDoors } from '@/lib/hooks/use-doors';
import { usePermission } from '@/lib/hooks/use-permission';
import { showBanner } from '@/lib/utils/banner';

/** The routes that show the nearest door. */
const DOOR_ROUTES = ['/', '/entry'];

function useAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Scans while the app is in the foreground and either auto entry or a visible screen needs the beacons. */
function useForegroundScan(): void {
  const adapters = useAdapters();
  const isAppActive = useAppActive();
  const hasBluetooth = usePermission('bluetooth').status === 'granted';
  const hasLocation = usePermission('location').status === 'granted';
  const hasBeacons = useEntryValue('doors')?.some((door) => door.beaconId !== undefined);
  const isAutoEntryOn = useEntryValue('autoEntry');
  const showsDoor = DOOR_ROUTES.includes(usePathname());
  const shouldScan = isAppActive && hasBluetooth && hasLocation && hasBeacons && (isAutoEntryOn || showsDoor);
  useEffect(() => (shouldScan ? acquireEntryMonitor(adapters) : undefined), [shouldScan, adapters]);
}

function useGeofences(): void {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const isAppActive = useAppActive();
  const hasPermission = usePermission('backgroundLocation').status === 'granted';
  const doors = useEntryValue('doors');
  const complexPositions = useEntryValue('complexPositions');
  const isAutoEntryOn = useEntryValue('autoEntry');
  const isHandsFreeOn = useEntryValue('handsFree');
  const shouldMonitor = hasPermission && isAutoEntryOn && isHandsFreeOn;
  useEffect(() => {
    if (!shouldMonitor || !complexPositions) return undefined;
    startGeofences(adapters).catch(() => {
      setEntryValue('handsFree', false);
      showBanner('danger', t('doors.handsFree.unavailable'));
    });
    // The regions outlive the screens. They end only with the setting, which sign-out also clears.
    return () => {
      if (!isHandsFreeEnabled()) void adapters.geofences.stopMonitoring();
    };
  }, [shouldMonitor, doors, complexPositions, adapters, t]);
  useEffect(() => {
    if (!shouldMonitor || !complexPositions || !isAppActive) return;
    const notification = { title: t('doors.handsFree.serviceTitle'), body: t('doors.handsFree.hint') };
    // It rejects when the app has just left the foreground, and the next return starts it.
    adapters.geofences.startForegroundService(notification).catch(() => undefined);
  }, [shouldMonitor, complexPositions, isAppActive, adapters, t]);
}

/** Runs auto entry behind every screen. */
export function EntryServices(): null {
  useDoors(useEntryValue('autoEntry') === true);
  useForegroundScan();
  useGeofences();
  return null;
}
