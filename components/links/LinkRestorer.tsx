import { router, useSegments, useUnstableGlobalHref } from 'expo-router';
import { use, useEffect, useRef } from 'react';

import { useSession } from '@/lib/api/session';
import { ProfileContext } from '@/lib/hooks/use-profile';

/** Remembers a link that a route guard redirects to sign-in, and opens it above the first screen after signing in. */
export function LinkRestorer(): null {
  const href = useUnstableGlobalHref();
  const [group] = useSegments();
  const isSignedOut = useSession((session) => session.status === 'signedOut');
  const access = use(ProfileContext)?.access;
  const pendingLinkRef = useRef<string>(undefined);
  /** A link is the first route at launch or after the sign-in screen. The route of a sign-out is not one. */
  const expectsLinkRef = useRef(true);

  useEffect(() => {
    const isAuthRoute = group === '(auth)';
    if (expectsLinkRef.current && isSignedOut && !isAuthRoute && href !== '/') pendingLinkRef.current = href;
    expectsLinkRef.current = isAuthRoute;
  }, [isSignedOut, group, href]);

  // The guards redirect until this group is open, and would replace a screen that was pushed earlier.
  const firstGroup = access === 'user' || access === 'applicant' ? '(onboarding)' : '(tabs)';
  const hasReachedFirstScreen = access !== undefined && group === firstGroup;
  useEffect(() => {
    const link = pendingLinkRef.current;
    if (!hasReachedFirstScreen || !link) return;
    pendingLinkRef.current = undefined;
    router.navigate(link);
  }, [hasReachedFirstScreen]);
  return null;
}
