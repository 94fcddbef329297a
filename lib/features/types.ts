import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui';
import type { Adapters } from '@/lib/adapters';
import type { Access } from '@/lib/api/generated/madang.schemas';
import type { Tone } from '@/lib/theme';

export type Destination = { href: string; label: ParseKeys; icon: IconName; tone: Tone; access: Access[] };

/** A tile in Home's grid. It shows the unread notifications whose link starts with the first segment of `href`. */
export type Shortcut = Destination & { group: 'living' | 'parking' | 'booking' | 'office' | 'community' | 'nearby' };

/** A row of the staff console. */
export type ConsoleRow = Destination & { description: ParseKeys; group: 'daily' | 'announce' | 'residents' | 'setup' };

/** A console tile that shows the count of the server's work queue `name`. */
export type QueueTile = Destination & { name: string };

/** What a feature adds to the screens that all features share. */
export type Feature = {
  shortcuts?: Shortcut[];
  consoleRows?: ConsoleRow[];
  queueTiles?: QueueTile[];
  /** Rendered above every screen while a profile is loaded. */
  Overlay?: ComponentType;
  defineBackgroundTasks?: (adapters: Adapters) => void;
};
