import { logIn } from './api';
import { API_URL } from './ports';

/** Opens `path` signed in as `user`: a seeded login name, an ApiUser, or undefined for a fresh install. Call it once a page. */
export async function openApp(page, user, path = '/', device = {}) {
  const tokens = (typeof user === 'string' ? await logIn(user) : user)?.tokens;
  page.on('pageerror', (error) => console.error(`Uncaught error in the app: ${error.stack}`));
  await page.addInitScript(
    (initial) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem('madang.dev.apiUrl')) return;
      localStorage.setItem('madang.dev.apiUrl', initial.apiUrl);
      localStorage.setItem('madang.dev.device', JSON.stringify({ state: initial.device, version: 0 }));
      if (initial.tokens) localStorage.setItem('madang.dev.tokens', JSON.stringify(initial.tokens));
    },
    { apiUrl: API_URL, tokens, device },
  );
  await page.goto(path);
}

/** Changes the simulated phone, and cuts the API off while it is offline. */
export async function setOnline(page, isOnline) {
  if (isOnline) await page.unroute(`${API_URL}/**`);
  else await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.evaluate((value) => globalThis.madangDevice.setState({ isOnline: value }), isOnline);
}

/** Screens under the top one stay in the document, so text lookups must skip hidden elements. */
export function getVisibleText(page, text, options?) {
  return page.getByText(text, options).filter({ visible: true });
}
