import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useAdapters } from '@/lib/adapters';
import { registerPushToken } from '@/lib/api/generated/notifications';
import { subscribeToTopic } from '@/lib/api/live';
import { useSession } from '@/lib/api/session';
import { useHome } from '@/lib/hooks/use-home';
import { useMarkNotificationsRead } from '@/lib/hooks/use-notifications';
import { useOnline } from '@/lib/hooks/use-online';
import { usePermission } from '@/lib/hooks/use-permission';
import { useProfile } from '@/lib/hooks/use-profile';
import { getLanguage } from '@/lib/i18n';
import { pollInbox, takeNewAlerts } from '@/lib/notifications/alerts';
import { showBanner } from '@/lib/utils/banner';

const MAX_BANNER_AGE_MINUTES = 5;

/** Delivery is best effort: the inbox and its badges show whatever fails here. */
const ignoreFailure = (): void => undefined;

function useDeviceRegistration(): void {
  const { notifications } = useAdapters();
  const isGranted = usePermission('notifications').status === 'granted';
  const isOnline = useOnline();
  const { language } = useTranslation().i18n;

  useEffect(() => {
    if (isGranted) notifications.startPolling().catch(ignoreFailure);
  }, [isGranted, notifications]);

  // Android also unmounts the app when it destroys the activity, and delivery must continue after that.
  useEffect(
    () => () => {
      if (useSession.getState().status === 'signedOut') void notifications.stopDelivery();
    },
    [notifications],
  );

  useEffect(() => {
    if (!isGranted || !isOnline) return;
    notifications
      .getPushToken()
      .then((device) => device && registerPushToken({ ...device, language: getLanguage() }))
      .catch(ignoreFailure);
  }, [isGranted, isOnline, language, notifications]);
}

function useAlerts(): void {
  const adapters = useAdapters();
  const pathname = usePathname();
  const alertUser = useEffectEvent(async () => {
    if (AppState.currentState === 'background') return pollInbox(adapters);
    const [item] = await takeNewAlerts();
    // A withdrawal raises the same event, and must not announce an old unread item.
    if (!item || differenceInMinutes(new Date(), item.deliveredAt) >= MAX_BANNER_AGE_MINUTES) return;
    // A ringing call has its own screen.
    if (item.link !== pathname && !item.link.startsWith('/calls/'))
      showBanner('info', item.title[getLanguage()], () => router.push(item.link));
  });
  useEffect(() => subscribeToTopic('notifications', () => void alertUser().catch(ignoreFailure)), []);
  // A push comes from outside the app, so only a path of the app is followed.
  useEffect(
    () => adapters.notifications.subscribeToTaps((link) => /^\/(?!\/)/.test(link) && router.push(link)),
    [adapters],
  );
}

/** Marks the notifications of the open route as read. */
function OpenRouteReader(): null {
  const pathname = usePathname();
  const link = useHome().data?.unreadLinks.find((unreadLink) => unreadLink.split('?')[0] === pathname);
  const { mutate } = useMarkNotificationsRead({ showsOwnError: true });
  useEffect(() => {
    if (link) mutate({ link });
  }, [link, mutate]);
  return null;
}

/** Runs for every signed-in user, because an applicant waits for the notification of the office's decision. */
export function NotificationListener(): ReactNode {
  useDeviceRegistration();
  useAlerts();
  return useProfile().membership?.status === 'verified' && <OpenRouteReader />;
}
