import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

import type { CoreAdapters } from '@/lib/adapters/types/core';

export const crashReporter: CoreAdapters['crashReporter'] = {
  start: () => {
    const dsn: unknown = Constants.expoConfig?.extra?.sentryDsn;
    if (typeof dsn !== 'string' || dsn === '') return;
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs contain URLs and control labels, which can hold names, plates and search terms.
      maxBreadcrumbs: 0,
      beforeSend: (event) => ({ ...event, user: undefined, request: undefined }),
    });
  },
  report: (error) => void Sentry.captureException(error),
};
