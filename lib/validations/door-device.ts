import { z } from 'zod';

import type { DoorDeviceInput } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';

import { requireText } from './common';

const POSITION_PATTERN = /^(-?\d+(?:\.\d+)?)[\s,]+(-?\d+(?:\.\d+)?)$/;

function parsePosition(text: string): DoorDeviceInput['position'] {
  const [, latitude = NaN, longitude = NaN] = POSITION_PATTERN.exec(text)?.map(Number) ?? [];
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 ? { latitude, longitude } : undefined;
}

/** A signal is always negative, so "70" and "-70" both mean −70 dBm. */
function parseThreshold(text: string): number {
  return -Number(text.replace(/^[-−]/, ''));
}

function isValidThreshold(text: string): boolean {
  const threshold = parseThreshold(text);
  return Number.isInteger(threshold) && threshold >= -100 && threshold <= -30;
}

const trimmedText = z.string().trim();

/** The server validates the beacon id, and reports it under the same field. */
export const doorDeviceSchema = z
  .object({
    kind: z.enum(['entrance', 'elevator', 'intercom']),
    name: requireText(40),
    building: z.string(),
    enabled: z.boolean(),
    beaconId: trimmedText.max(80),
    rssiThreshold: trimmedText,
    position: trimmedText,
    lineNumbers: trimmedText,
  })
  // The fields of other kinds are hidden, so they must not block the form.
  .refine(({ kind, rssiThreshold }) => kind !== 'entrance' || isValidThreshold(rssiThreshold), {
    path: ['rssiThreshold'],
    error: () => i18n.t('doors.form.thresholdError'),
  })
  .refine(({ kind, position }) => kind !== 'entrance' || position === '' || parsePosition(position), {
    path: ['position'],
    error: () => i18n.t('doors.form.positionError'),
  })
  .refine(({ kind, lineNumbers }) => kind !== 'elevator' || /^(\d{1,2}([\s,]+|$)){0,30}$/.test(lineNumbers), {
    path: ['lineNumbers'],
    error: () => i18n.t('doors.form.linesError'),
  })
  .transform(({ kind, name, building, enabled, ...settings }): DoorDeviceInput => ({
    kind,
    name,
    enabled,
    building: building || undefined,
    ...(kind === 'entrance' && {
      beaconId: settings.beaconId || undefined,
      rssiThreshold: parseThreshold(settings.rssiThreshold),
      position: parsePosition(settings.position),
    }),
    ...(kind === 'elevator' && { lineNumbers: settings.lineNumbers.match(/\d+/g)?.map(Number) }),
  }));
