import { listAuditEntries } from '@/lib/api/generated/audit';
import type { AuditEntry } from '@/lib/api/generated/madang.schemas';
import { getLanguage, i18n } from '@/lib/i18n';

import { type PagedQuery, usePagedQuery } from './use-paged-query';

export function useAuditEntries(search: string): PagedQuery<AuditEntry> {
  const actions = search ? findActionsByLabel(search).join(',') : undefined;
  return usePagedQuery({
    queryKey: ['audit', search, actions],
    fetchPage: (cursor) => listAuditEntries({ search, actions, cursor, limit: 50 }),
  });
}

/** The server stores action codes, so the app matches the search against their labels. */
function findActionsByLabel(search: string): string[] {
  const features: Record<string, { auditActions?: Record<string, string> }> = i18n.getResourceBundle(
    getLanguage(),
    'translation',
  );
  return Object.values(features)
    .flatMap((feature) => Object.entries(feature.auditActions ?? {}))
    .filter(([, label]) => label.toLowerCase().includes(search.toLowerCase()))
    .map(([action]) => action);
}
