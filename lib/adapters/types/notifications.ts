export type LocalNotification = { id: string; title: string; body: string; link: string };

export type NotificationAdapters = {
  notifications: {
    /** Undefined in a build without push configuration. */
    getPushToken: () => Promise<{ token: string; platform: 'ios' | 'android' } | undefined>;
    present: (notification: LocalNotification) => Promise<void>;
    /** Reports the link of each tapped notification, also the one that launched the app. */
    subscribeToTaps: (onTap: (link: string) => void) => () => void;
    /** Names the work that the OS runs in the background. Call it while the entry point loads. */
    definePoll: (poll: () => Promise<void>) => void;
    startPolling: () => Promise<void>;
    /** Stops the poll, invalidates the push token and removes the delivered notifications. It never rejects. */
    stopDelivery: () => Promise<void>;
  };
};
