export default {
  title: '자료실',
  subtitle: '관리규약, 회의록과 회계 자료',
  create: '자료 올리기',
  edit: '자료 수정',
  searchPlaceholder: '제목 검색',
  emptyTitle: '올라온 자료가 없어요',
  emptyMessage: '관리사무소가 올리면 여기에서 볼 수 있어요.',
  deleteTitle: '이 자료를 삭제할까요?',
  deleteMessage: '입주민이 더는 이 파일을 받을 수 없어요.',
  summary: '인증된 입주민 모두가 볼 수 있어요',
  categories: {
    bylaws: '규약',
    minutes: '회의록',
    accounts: '회계',
    other: '기타',
  },
  fields: {
    category: '분류',
    title: '제목',
    file: 'PDF 파일',
    fileHint: '10MB까지 올릴 수 있어요. 개인정보는 가려 주세요.',
  },
  errors: {
    pdf_required: 'PDF 파일을 골라 주세요',
  },
  auditActions: {
    document_created: '자료 등록',
    document_updated: '자료 수정',
    document_deleted: '자료 삭제',
  },
};
