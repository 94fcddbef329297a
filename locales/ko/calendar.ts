export default {
  title: '단지 일정',
  subtitle: '단지 일정과 내 예약을 한눈에 봐요',
  monthEntries: '{{month}} 일정',
  wholeMonth: '한 달 전체',
  hasEntries: '일정 있음',
  empty: '일정이 없어요',
  blocks: {
    am: '오전',
    pm: '오후',
  },
  kinds: {
    notice: '단지 일정',
    booking: '시설 예약',
    move: '우리 집 이사',
    inspection: '사전 점검',
    elevator: '이사로 엘리베이터 사용',
    ladderTruck: '이사 사다리차',
    feeDue: '관리비 납부 마감',
  },
};
