import { API_URL } from '../support/ports';

/** Requests of the signed-in session itself, which no screen waits for. */
const SESSION_PATHS = /^\/(auth\/|me$|incoming-call$|media\/)/;
const LONG_FIELDS = ['name', 'title', 'nickname', 'label', 'memo', 'location'];
const LONG_SUFFIX = ' 아주 긴 이름이 들어가도 화면이 깨지지 않아야 해요';

function lengthenNames(key, value) {
  return LONG_FIELDS.includes(key) && typeof value === 'string' && /[가-힣]/.test(value) ? value + LONG_SUFFIX : value;
}

/** Stands between a page and the server, to hold, fail or alter the responses of a screen. */
export class ApiProxy {
  mode: 'hold' | 'fail' | 'forward' | 'lengthen' = 'hold';
  /** The addresses requested before any response arrived, and all addresses. */
  readonly parallelUrls = new Set<string>();
  readonly requestedUrls = new Set<string>();
  pendingCount = 0;
  private heldRoutes = [];

  /** On other screens than Home, `/home` only supplies the session's unread badges. */
  constructor(private readonly isHome) {}

  async attachTo(page) {
    await page.route(`${API_URL}/**`, (route) => this.handleRoute(route));
  }

  async failRequests() {
    this.mode = 'fail';
    await Promise.all(this.heldRoutes.map((route) => this.handleRoute(route)));
  }

  private async handleRoute(route) {
    const { pathname, search } = new URL(route.request().url());
    const isSessionRequest = pathname === '/home' ? !this.isHome : SESSION_PATHS.test(pathname);
    const isScreenRead = route.request().method() === 'GET' && !isSessionRequest;
    if (isScreenRead) this.requestedUrls.add(pathname + search);
    if (isScreenRead && this.mode === 'hold') {
      this.parallelUrls.add(pathname + search);
      this.heldRoutes.push(route);
    } else if (isScreenRead && this.mode === 'fail') {
      await route.fulfill({ status: 500, json: { code: 'internal' } });
    } else {
      await this.forwardRequest(route);
    }
  }

  private async forwardRequest(route) {
    this.pendingCount++;
    const response = await route.fetch();
    const isLengthened = this.mode === 'lengthen' && response.headers()['content-type']?.includes('json');
    await route.fulfill({
      response,
      json: isLengthened ? JSON.parse(await response.text(), lengthenNames) : undefined,
    });
    this.pendingCount--;
  }
}
