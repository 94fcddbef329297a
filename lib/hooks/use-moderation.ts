import { useTranslation } from 'react-i18next';

import type {
  CommunityMember,
  ContentRemoval,
  ReportCase,
  ReportInput,
  ReportResolution,
} from '@/lib/api/generated/madang.schemas';
import {
  blockUser,
  createReport,
  listBlockedUsers,
  listReportCases,
  removeContent,
  resolveReportCase,
  unblockUser,
} from '@/lib/api/generated/moderation';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

const blockTopics = ['posts', 'listings', 'chats', 'blockedUsers'];
const decisionTopics = ['posts', 'listings', 'reportCases'];

export function useCreateReport(): ApiMutation<void, ReportInput> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: createReport, invalidates: ['posts'], successMessage: t('moderation.reported') });
}

export function useBlockedUsers(): PagedQuery<CommunityMember> {
  return usePagedQuery({ queryKey: ['blockedUsers'], fetchPage: (cursor) => listBlockedUsers({ cursor }) });
}

export function useBlockUser(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: blockUser, invalidates: blockTopics, successMessage: t('moderation.blocked') });
}

export function useUnblockUser(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: unblockUser,
    invalidates: blockTopics,
    successMessage: t('moderation.unblocked'),
  });
}

export function useReportCases(): PagedQuery<ReportCase> {
  return usePagedQuery({ queryKey: ['reportCases'], fetchPage: (cursor) => listReportCases({ cursor }) });
}

export function useResolveReportCase(): ApiMutation<void, ReportResolution & { id: string }> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: ({ id, ...resolution }) => resolveReportCase(id, resolution),
    invalidates: decisionTopics,
    successMessage: t('moderation.cases.resolved'),
  });
}

export function useRemoveContent(): ApiMutation<void, ContentRemoval> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: removeContent,
    invalidates: decisionTopics,
    successMessage: t('common.deleted'),
  });
}
