import { hasErrorCode } from './error';
import { logOut, refreshTokens } from './generated/auth';
import type { Tokens } from './generated/madang.schemas';
import { clearSession, useSession } from './session';

let pendingRevocation: Promise<void> | undefined;

/** Revokes the login session that `endSession` left, and with it its push token. Concurrent callers share one attempt. */
export async function revokeSignedOutSession(): Promise<void> {
  const { unrevokedTokens } = useSession.getState();
  if (!unrevokedTokens) return;
  pendingRevocation ??= revokeTokens(unrevokedTokens)
    .then(clearSession)
    .finally(() => {
      pendingRevocation = undefined;
    });
  await pendingRevocation;
}

/** The access token may have expired, so it is refreshed first. A refused refresh means that the login session is gone. */
async function revokeTokens({ refreshToken }: Tokens): Promise<void> {
  try {
    const { accessToken } = await refreshTokens({ refreshToken });
    await logOut({ headers: { Authorization: `Bearer ${accessToken}` } });
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_refresh_token')) throw error;
  }
}
