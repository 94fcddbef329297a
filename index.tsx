import Constants from 'expo-constants';

import { nativeAdapters } from '@/lib/adapters/native';
import { startApp } from '@/lib/start-app';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('extra.apiUrl is missing: set MADANG_API_URL when building the app');

startApp({ adapters: nativeAdapters, apiUrl });
