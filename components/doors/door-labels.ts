import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui';
import type { Coordinates } from '@/lib/adapters/types/core';
import type { AccessMethod, Door, DoorDevice, DoorKind } from '@/lib/api/generated/madang.schemas';
import type { Opening } from '@/lib/entry/opening';
import type { Tone } from '@/lib/theme';

export const openingIcons: Record<Opening['status'] | 'idle', IconName> = {
  idle: 'door-open',
  opening: 'door-open',
  opened: 'check-bold',
  failed: 'refresh',
};

export const doorKinds: Record<DoorKind, { icon: IconName; tone: Tone }> = {
  entrance: { icon: 'door', tone: 'primary' },
  elevator: { icon: 'elevator-passenger-outline', tone: 'info' },
  intercom: { icon: 'doorbell-video', tone: 'warning' },
};

export const accessMethodIcons: Record<AccessMethod, IconName> = {
  auto: 'walk',
  manual: 'gesture-tap',
  intercom: 'doorbell-video',
  test: 'wrench-outline',
};

export function getDeviceBadge(t: TFunction, { enabled, online }: DoorDevice): { label: string; tone: Tone } {
  if (!enabled) return { label: t('doors.devices.disabled'), tone: 'neutral' };
  if (!online) return { label: t('doors.devices.offline'), tone: 'danger' };
  return { label: t('doors.devices.online'), tone: 'success' };
}

export function formatPosition({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

/** What opening `door` also does, or undefined when it calls no elevator. */
export function describeElevator(t: TFunction, door: Door): string | undefined {
  return door.elevatorFloor === undefined ? undefined : t('doors.elevatorHint', { floor: door.elevatorFloor });
}

/** The detail of an attempt, besides its status and its door. */
export function describeOpening(t: TFunction, { door, status, elevatorFloor }: Opening): string | undefined {
  if (status === 'failed') return t('doors.openFailed');
  if (status === 'opening' || door.elevatorFloor === undefined) return undefined;
  return elevatorFloor === undefined ? t('doors.elevatorFailed') : t('doors.elevatorCalled', { floor: elevatorFloor });
}
