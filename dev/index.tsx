import { startApp } from '@/lib/start-app';

import { fakeAdapters } from './adapters';
import { DeviceFrame } from './DeviceFrame';

// Playwright sets this value to reach its own server and to hide the device panel.
const testApiUrl = localStorage.getItem('madang.dev.apiUrl');

startApp({
  adapters: fakeAdapters,
  apiUrl: testApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080',
  Frame: testApiUrl ? undefined : DeviceFrame,
});
