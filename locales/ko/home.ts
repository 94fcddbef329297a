export default {
  callOffice: '관리사무소에 전화',
  plateSearch: '차량 번호 조회',
  managerTitle: '관리사무소',
  guardTitle: '경비실',
  oldestItem: '가장 오래된 건 {{age}}',
  queueWaiting: '확인이 필요해요',
  queueEmpty: '기다리는 일이 없어요',
  consoleGroups: {
    daily: '오늘의 업무',
    announce: '알리기',
    residents: '입주민과 세대',
    setup: '단지 설정',
  },
};
