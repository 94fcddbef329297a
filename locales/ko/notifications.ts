export default {
  title: '알림',
  unread: '읽지 않음',
  unreadLabel: '알림, 읽지 않은 알림 {{count}}개',
  markAllRead: '모두 읽음으로 표시',
  emptyTitle: '새 알림이 없어요',
  emptyMessage: '공지, 관리비, 방문 차량 소식이 여기에 모여요.',
  permissionTitle: '휴대폰 알림이 꺼져 있어요',
  permissionMessage: '새 소식은 앱 안에서만 표시돼요',
  turnOn: '켜기',
  settings: '알림 설정',
  settingsSubtitle: '꺼 두어도 혜택 외의 소식은 알림함에 남아요',
  advertisingNote:
    '혜택 알림을 켜면 광고성 정보 수신에 동의하게 돼요. 제목에 (광고) 표시가 붙고 21:00부터 08:00까지는 보내지 않으며, 언제든 끌 수 있어요.',
  categories: {
    notices: {
      name: '공지와 방송',
      description: '관리사무소의 공지와 안내 방송',
    },
    events: {
      name: '일정과 투표',
      description: '예약, 투표, 점검 일정',
    },
    household: {
      name: '우리 집',
      description: '관리비, 방문 차량, 택배, 민원, 통화',
    },
    community: {
      name: '커뮤니티',
      description: '댓글과 중고장터 채팅',
    },
    benefits: {
      name: '혜택',
      description: '새 할인 상품과 쿠폰',
    },
  },
};
