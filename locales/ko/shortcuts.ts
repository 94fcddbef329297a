export default {
  collapse: '접기',
  edit: '바로가기 편집',
  subtitle: '홈에 먼저 보일 기능을 순서대로 {{count}}개까지 골라요',
  chosen: '홈에 보이는 기능',
  noneChosen: '아래에서 자주 쓰는 기능을 골라 주세요.',
  full: '먼저 하나를 빼 주세요. {{count}}개까지 고를 수 있어요.',
  reset: '기본값으로',
  removeNamed: '{{name}} 빼기',
  groups: {
    living: '생활',
    parking: '주차·충전',
    booking: '예약',
    office: '관리사무소',
    community: '이웃',
    nearby: '동네·혜택',
  },
};
