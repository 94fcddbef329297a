import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  assignComplaint,
  countComplaints,
  createComplaint,
  getComplaint,
  listComplaintAssignees,
  listComplaintQueue,
  listComplaints,
  rateComplaint,
  reopenComplaint,
  replyToComplaint,
  scheduleComplaintVisit,
  setComplaintStatus,
} from '@/lib/api/generated/complaints';
import type {
  Complaint,
  ComplaintAssignee,
  ComplaintAssigneeInput,
  ComplaintCounts,
  ComplaintStatusInput,
  ComplaintSummary,
  ComplaintVisitInput,
  CountComplaintsParams,
  ListComplaintQueueParams,
  NewComplaint,
  NewReply,
} from '@/lib/api/generated/madang.schemas';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

const invalidates = ['complaints'];

export function useComplaints(): PagedQuery<ComplaintSummary> {
  return usePagedQuery({ queryKey: ['complaints', 'list'], fetchPage: (cursor) => listComplaints({ cursor }) });
}

export function useComplaintQueue(filter: ListComplaintQueueParams): PagedQuery<ComplaintSummary> {
  return usePagedQuery({
    queryKey: ['complaints', 'queue', filter],
    fetchPage: (cursor) => listComplaintQueue({ ...filter, cursor }),
  });
}

export function useComplaintCounts(filter: CountComplaintsParams): UseQueryResult<ComplaintCounts> {
  return useQuery({ queryKey: ['complaints', 'counts', filter], queryFn: () => countComplaints(filter) });
}

export function useComplaint(id: string): UseQueryResult<Complaint> {
  return useQuery({ queryKey: ['complaints', 'detail', id], queryFn: () => getComplaint(id) });
}

export function useComplaintAssignees(): UseQueryResult<ComplaintAssignee[]> {
  return useQuery({ queryKey: ['complaintAssignees'], queryFn: async () => (await listComplaintAssignees()).items });
}

export function useCreateComplaint(): ApiMutation<void, NewComplaint> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: createComplaint, invalidates, successMessage: t('complaints.filed') });
}

export function useReplyToComplaint(id: string): ApiMutation<void, NewReply> {
  return useApiMutation({ mutationFn: (reply: NewReply) => replyToComplaint(id, reply), invalidates });
}

export function useSetComplaintStatus(id: string): ApiMutation<void, ComplaintStatusInput> {
  return useApiMutation({ mutationFn: (input: ComplaintStatusInput) => setComplaintStatus(id, input), invalidates });
}

export function useAssignComplaint(id: string): ApiMutation<void, ComplaintAssigneeInput> {
  return useApiMutation({ mutationFn: (input: ComplaintAssigneeInput) => assignComplaint(id, input), invalidates });
}

export function useScheduleComplaintVisit(id: string): ApiMutation<void, ComplaintVisitInput> {
  return useApiMutation({ mutationFn: (input: ComplaintVisitInput) => scheduleComplaintVisit(id, input), invalidates });
}

export function useReopenComplaint(id: string): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (note: string) => reopenComplaint(id, { note }),
    invalidates,
    successMessage: t('complaints.reopened'),
  });
}

export function useRateComplaint(id: string): ApiMutation<void, number> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (rating: number) => rateComplaint(id, { rating }),
    invalidates,
    successMessage: t('complaints.rated'),
  });
}
