export default {
  title: '입주민',
  subtitle: '가입 신청을 확인하고 승인해요',
  approvals: '가입 승인',
  searchPlaceholder: '이름 또는 101-1203',
  statuses: {
    pending: '승인 대기',
    verified: '입주민',
    rejected: '반려',
  },
  empty: {
    pending: '기다리는 신청이 없어요',
    verified: '아직 인증한 입주민이 없어요',
    rejected: '반려한 신청이 없어요',
  },
  approve: '승인',
  approved: '승인했어요',
  reject: '반려',
  rejected: '반려했어요',
  rejectTitle: '{{name}} 님의 신청을 반려할까요?',
  rejectMessage: '사유는 신청한 분에게 보여요.',
  reason: '반려 사유',
  errors: {
    already_decided: '이미 처리된 신청이에요',
  },
  auditActions: {
    member_approved: '가입 승인',
    member_rejected: '가입 반려',
  },
};
