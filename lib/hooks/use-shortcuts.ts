import { features } from '@/lib/features';
import type { Shortcut } from '@/lib/features/types';
import { setAccountValue, useAccountValue } from '@/lib/stores/account-storage';

import { useProfile } from './use-profile';

/** With the tile that expands the grid, they fill two rows. */
export const MAX_PINNED_COUNT = 7;

const STORAGE_KEY = 'pinnedShortcuts';
const DEFAULT_HREFS = ['/parking', '/facilities', '/votes', '/home-devices', '/complaints', '/chargers', '/parcels'];
const GROUP_ORDER: Shortcut['group'][] = ['living', 'parking', 'booking', 'office', 'community', 'nearby'];

type Shortcuts = {
  pinned: Shortcut[];
  groups: { name: Shortcut['group']; shortcuts: Shortcut[] }[];
  /** `undefined` restores the default choice. */
  savePinned: (shortcuts: Shortcut[] | undefined) => void;
};

/** The functions that the user may open, and the ones that Home shows first. */
export function useShortcuts(): Shortcuts {
  const { access } = useProfile();
  const storedHrefs = useAccountValue<string[]>(STORAGE_KEY);
  const available = features
    .flatMap((feature) => feature.shortcuts ?? [])
    .filter((shortcut) => shortcut.access.includes(access));
  // An incoming resident lacks most of the defaults, so other functions fill the rows.
  const hrefs = storedHrefs ?? [...new Set([...DEFAULT_HREFS, ...available.map(({ href }) => href)])];
  return {
    pinned: hrefs
      .flatMap((href) => available.find((shortcut) => shortcut.href === href) ?? [])
      .slice(0, MAX_PINNED_COUNT),
    groups: GROUP_ORDER.map((name) => ({ name, shortcuts: available.filter(({ group }) => group === name) })).filter(
      ({ shortcuts }) => shortcuts.length > 0,
    ),
    savePinned: (shortcuts) =>
      setAccountValue(
        STORAGE_KEY,
        shortcuts?.map(({ href }) => href),
      ),
  };
}
