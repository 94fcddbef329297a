import type ko from '../ko/members';
import type { Translation } from '../translation';

export default {
  title: 'Members',
  subtitle: 'Review and approve requests',
  approvals: 'Approvals',
  searchPlaceholder: 'Name or 101-1203',
  statuses: {
    pending: 'Pending',
    verified: 'Verified',
    rejected: 'Rejected',
  },
  empty: {
    pending: 'No requests are waiting',
    verified: 'No verified residents yet',
    rejected: 'No rejected requests',
  },
  approve: 'Approve',
  approved: 'Approved',
  reject: 'Reject',
  rejected: 'Request rejected',
  rejectTitle: "Reject {{name}}'s request?",
  rejectMessage: 'The applicant will see the reason.',
  reason: 'Reason',
  errors: {
    already_decided: 'This request has already been decided',
  },
  auditActions: {
    member_approved: 'Approved a member',
    member_rejected: 'Rejected a request',
  },
} satisfies Translation<typeof ko>;
