import type { Adapters } from '@/lib/adapters';
import type { InboxItem } from '@/lib/api/generated/madang.schemas';
import { listNotifications } from '@/lib/api/generated/notifications';
import { loadTokens } from '@/lib/api/session';
import { getLanguage } from '@/lib/i18n';
import { getAccountValue, setAccountValue, useAccountStorage } from '@/lib/stores/account-storage';
import { usePreferences } from '@/lib/stores/preferences';

const ALERTED_KEY = 'notifications.alertedIds';
const MAX_ALERT_COUNT = 10;

/** The unread inbox items that this phone has not alerted the user to, newest first. Each is returned once. */
export async function takeNewAlerts(): Promise<InboxItem[]> {
  const { items } = await listNotifications({ limit: MAX_ALERT_COUNT });
  const alertedIds = getAccountValue<string[]>(ALERTED_KEY) ?? [];
  setAccountValue(
    ALERTED_KEY,
    items.map((item) => item.id),
  );
  return items.filter((item) => item.alerts && !item.read && !alertedIds.includes(item.id));
}

/** Raises a system notification for each new item that the relay has not delivered. */
export async function pollInbox({ notifications }: Adapters): Promise<void> {
  if (!(await loadTokens())) return notifications.stopDelivery();
  // The OS can start the poll before the stores have loaded.
  for (const { persist } of [useAccountStorage, usePreferences]) if (!persist.hasHydrated()) await persist.rehydrate();
  const language = getLanguage();
  for (const { id, title, body, link, pushed } of (await takeNewAlerts()).reverse()) {
    if (!pushed) await notifications.present({ id, title: title[language], body: body[language], link });
  }
}
