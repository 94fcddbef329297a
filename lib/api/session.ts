import { Image } from 'expo-image';
import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';

import type { TokenStorage } from '@/lib/adapters/types/core';
import { clearAccountStorage } from '@/lib/stores/account-storage';

import type { Tokens } from './generated/madang.schemas';
import { clearQueryCache } from './query-client';

const REFRESH_MARGIN_MS = 60_000;

type Session = {
  status: 'restoring' | 'signedOut' | 'signedIn';
  tokens?: Tokens;
  /** The tokens of a login session that is signed out on this phone and not yet revoked on the server. */
  unrevokedTokens?: Tokens;
};
type StoredTokens = Tokens & { isSignedOut?: true };

export const useSession = create<Session>(() => ({ status: 'restoring' }));

let tokenStorage: TokenStorage;
let restoration: Promise<void>;

export function restoreSession(storage: TokenStorage): void {
  tokenStorage = storage;
  // An unreadable keychain entry, as after a restore to another phone, means signed out.
  restoration = storage.read().then(applyStoredTokens, () => setTokens(undefined));
}

export async function loadTokens(): Promise<Tokens | undefined> {
  await restoration;
  return useSession.getState().tokens;
}

export async function startSession(tokens: Tokens): Promise<void> {
  await clearAccountData();
  await tokenStorage.write(tokens);
  setTokens(tokens);
}

/** Ignores a refresh that finishes after its session has ended. */
export async function replaceTokens(previous: Tokens, next: Tokens): Promise<void> {
  if (useSession.getState().tokens !== previous) return;
  setTokens(next);
  await tokenStorage.write(next);
}

/** Signs out on this phone. The tokens stay stored for `revokeSignedOutSession`, and serve no other request. */
export async function endSession(): Promise<void> {
  const tokens = await loadTokens();
  if (!tokens) return;
  const stored: StoredTokens = { ...tokens, isSignedOut: true };
  applyStoredTokens(stored);
  await Promise.all([tokenStorage.write(stored), clearAccountData()]);
}

/** Removes every trace of a login session that the server no longer has. */
export async function clearSession(): Promise<void> {
  setTokens(undefined);
  await Promise.all([tokenStorage.clear(), clearAccountData()]);
}

export function isExpiringSoon({ accessToken }: Tokens): boolean {
  return (jwtDecode(accessToken).exp ?? 0) * 1000 - Date.now() < REFRESH_MARGIN_MS;
}

function applyStoredTokens(stored: StoredTokens | undefined): void {
  if (stored?.isSignedOut) useSession.setState({ status: 'signedOut', tokens: undefined, unrevokedTokens: stored });
  else setTokens(stored);
}

function setTokens(tokens: Tokens | undefined): void {
  useSession.setState({ status: tokens ? 'signedIn' : 'signedOut', tokens, unrevokedTokens: undefined });
}

async function clearAccountData(): Promise<void> {
  clearAccountStorage();
  await Promise.all([clearQueryCache(), Image.clearMemoryCache(), Image.clearDiskCache()]);
}
