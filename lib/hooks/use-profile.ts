import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Profile, ProfileInput } from '@/lib/api/generated/madang.schemas';
import { getProfile, updateProfile } from '@/lib/api/generated/profile';
import { persistedQueryOptions, queryClient } from '@/lib/api/query-client';
import { useSession } from '@/lib/api/session';
import { clearAccountStorage } from '@/lib/stores/account-storage';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

export const ProfileContext = createContext<Profile | undefined>(undefined);

/** The signed-in user's profile. Route guards render a screen only once it is loaded. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile was called outside an AccessGate');
  return profile;
}

export function useProfileQuery(): UseQueryResult<Profile> {
  const enabled = useSession((session) => session.status === 'signedIn');
  return useQuery({ queryKey: ['profile'], queryFn: fetchProfile, enabled, ...persistedQueryOptions });
}

export function useUpdateProfile(): ApiMutation<Profile, ProfileInput> {
  return useApiMutation({ mutationFn: (input: ProfileInput) => updateProfile(input), invalidates: ['profile'] });
}

/** Discards the cache and drafts of the previous membership when the membership has changed. */
async function fetchProfile(): Promise<Profile> {
  const profile = await getProfile();
  const previous = queryClient.getQueryData<Profile>(['profile']);
  if (previous && getMembershipKey(previous) !== getMembershipKey(profile)) {
    clearAccountStorage();
    void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'profile' });
  }
  return profile;
}

function getMembershipKey({ access, membership }: Profile): string {
  return JSON.stringify([access, membership?.id, membership?.unit]);
}
