import type { IconName } from '@/components/ui';
import { FireChecklistItem, type FireCheckResult } from '@/lib/api/generated/madang.schemas';
import type { Tone } from '@/lib/theme';

export const checklistItems = Object.values(FireChecklistItem);

export const itemIcons: Record<FireChecklistItem, IconName> = {
  extinguisher: 'fire-extinguisher',
  automaticExtinguisher: 'water-boiler',
  kitchenSuppressor: 'stove',
  sprinkler: 'sprinkler-fire',
  detector: 'smoke-detector-variant',
  gasAlarm: 'meter-gas-outline',
  escapeDevice: 'ladder',
  refugeSpace: 'exit-run',
};

export const resultTones: Record<FireCheckResult, Tone> = { ok: 'success', defect: 'danger', absent: 'neutral' };
