import { randomUUID } from 'node:crypto';

import { getTestEmail, TEST_PASSWORD } from '../../dev/logins';
import { API_URL } from './ports';

/** Calls the real server as one user, to arrange and check state. */
export class ApiUser {
  constructor(readonly tokens?) {}

  async send(method, path, body?) {
    const isForm = body instanceof FormData;
    const response = await fetch(API_URL + path, {
      method,
      headers: {
        ...(body && !isForm && { 'Content-Type': 'application/json' }),
        ...(this.tokens && { Authorization: `Bearer ${this.tokens.accessToken}` }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  get = (path) => this.send('GET', path);
  post = (path, body?) => this.send('POST', path, body);
  put = (path, body?) => this.send('PUT', path, body);
}

/** Logs in as a seeded account, such as `resident` or `manager`. */
export async function logIn(login) {
  return new ApiUser(await new ApiUser().post('/auth/login', { email: getTestEmail(login), password: TEST_PASSWORD }));
}

export async function createUser(nickname = '새 이웃') {
  const account = { email: `${randomUUID()}@example.test`, password: TEST_PASSWORD, nickname };
  return new ApiUser(await new ApiUser().post('/auth/signup', { ...account, termsAccepted: true, ageConfirmed: true }));
}

/** Runs an action of the development server's control page. */
export async function runDevAction(name, values = {}) {
  await postDevForm(`actions/${name}`, values);
}

export async function setDevSwitch(name, enabled) {
  await postDevForm(`switches/${name}`, { enabled });
}

export async function readDevLog(name) {
  return (await new ApiUser().get(`/dev/logs/${name}`)) ?? [];
}

async function postDevForm(path, values) {
  const response = await fetch(`${API_URL}/dev/${path}`, {
    method: 'POST',
    body: new URLSearchParams(values),
    redirect: 'manual',
  });
  if (response.status !== 303)
    throw new Error(`POST /dev/${path} returned ${response.status}: ${await response.text()}`);
}
