export default {
  title: '전기차 충전소',
  shortcut: '충전소',
  consoleDescription: '주변 충전소 현황과 조회 지역',
  updatedAt: '{{time}} 업데이트',
  outdated: '현재 상태와 다를 수 있어요',
  availableCount: '{{available}}/{{total}}대 가능',
  restricted: '이용 제한',
  freeParking: '주차 무료',
  operator: '운영 기관',
  chargerName: '{{id}}번 충전기',
  unknownConnector: '커넥터 정보 없음',
  connectors: {
    dcCombo: 'DC콤보',
    acSlow: '완속',
    chademo: '차데모',
    ac3: 'AC3상',
    nacs: 'NACS',
    dcComboSlow: 'DC콤보 완속',
    busCombo: '버스 전용',
  },
  statuses: {
    available: '충전 가능',
    inUse: '사용 중',
    offline: '점검 중',
    unknown: '확인 불가',
  },
  empty: {
    unavailable: {
      title: '충전소 정보를 제공하지 않고 있어요',
      message: '운영사가 충전소 정보를 연결하면 볼 수 있어요.',
    },
    noDistrict: {
      title: '조회 지역이 아직 없어요',
      message: '관리사무소가 지역을 정하면 주변 충전소가 나와요.',
    },
    pending: {
      title: '충전소 정보를 아직 받지 못했어요',
      message: '잠시 뒤에 다시 확인해 주세요.',
    },
    ready: {
      title: '가까운 충전소가 없어요',
      message: '단지에서 5km 안의 충전소를 보여 드려요.',
    },
  },
  districts: {
    title: '조회 지역 설정',
    subtitle: '단지가 경계에 있으면 이웃 지역도 넣어 주세요',
    codes: '시군구 코드',
    hint: '법정동 코드의 앞 5자리예요. 쉼표로 구분해 3개까지 넣을 수 있어요.',
    invalid: '5자리 숫자를 3개까지 입력해 주세요',
    stationCount: '충전소 {{count}}곳',
  },
  auditActions: {
    charger_districts_updated: '충전소 조회 지역 변경',
  },
};
