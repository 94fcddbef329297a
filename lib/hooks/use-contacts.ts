import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { createContact, deleteContact, getContactDirectory, updateContact } from '@/lib/api/generated/contacts';
import type { Contact, ContactDirectory, ContactInput } from '@/lib/api/generated/madang.schemas';
import { persistedQueryOptions, queryClient } from '@/lib/api/query-client';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

const PREFETCH_INTERVAL_MS = 24 * 60 * 60 * 1000;

const directoryOptions = queryOptions({
  queryKey: ['contacts'],
  queryFn: () => getContactDirectory(),
  ...persistedQueryOptions,
});

export function useContactDirectory(): UseQueryResult<ContactDirectory> {
  return useQuery(directoryOptions);
}

/** Stores the numbers on the phone, so that they are readable offline before their screen was ever opened. */
export function usePrefetchContacts(isEnabled: boolean): void {
  useEffect(() => {
    if (isEnabled) void queryClient.prefetchQuery({ ...directoryOptions, staleTime: PREFETCH_INTERVAL_MS });
  }, [isEnabled]);
}

/** Creates a contact, or updates the one with `id`. */
export function useSaveContact(id?: string): ApiMutation<Contact, ContactInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: ContactInput) => (id ? updateContact(id, input) : createContact(input)),
    invalidates: ['contacts'],
    successMessage: t('common.saved'),
  });
}

export function useDeleteContact(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: deleteContact, invalidates: ['contacts'], successMessage: t('common.deleted') });
}
