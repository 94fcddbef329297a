export default {
  title: '초대장',
  subtitle: 'QR 코드가 든 안내문을 동별로 인쇄해요',
  audience: '받을 세대',
  audiences: {
    unregistered: '가입하지 않은 세대만',
    all: '모든 세대',
  },
  rules: '코드는 30일 동안 한 번만 쓸 수 있어요. 다시 만들면 전에 나눠 준 코드는 쓸 수 없어요.',
  noUnitsMessage: '동·호수를 등록하면 초대장을 만들 수 있어요.',
  create: '초대장 만들기',
  readyTitle: '초대장 {{count}}장',
  readyTitle_one: '초대장 1장',
  expiresOn: '{{date}}까지 쓸 수 있어요',
  shownOnce: '코드는 지금만 볼 수 있어요. 화면을 닫기 전에 저장하거나 전달해 주세요.',
  skippedUnits:
    '전에 등록한 분의 기록이 남은 세대는 뺐어요: {{units}}. 동·호수에서 전출 처리하거나 따로 초대해 주세요.',
  print: 'PDF로 저장·인쇄',
  printFailed: 'PDF를 만들지 못했어요. 다시 시도해 주세요.',
  copy: '코드 복사',
  copied: '코드를 복사했어요',
  qrLabel: '초대 QR 코드',
  letter: {
    title: '우리 단지 앱, 마당에 초대합니다',
    greeting: '{{unit}} 입주민께',
    introduction: '공지와 관리비 확인, 공동현관 열기, 방문 차량 등록을 휴대폰으로 할 수 있습니다.',
    install: '앱 스토어에서 ‘마당’을 먼저 설치하고 가입합니다.',
    scan: '휴대폰 카메라로 아래 QR 코드를 찍거나, ‘초대 코드가 있어요’에서 코드를 입력합니다.',
    family: '다른 가족은 앱에서 단지를 검색해 인증을 신청합니다.',
    note: '이 코드는 {{date}}까지 한 번만 쓸 수 있습니다. 다른 세대에 전달하지 마세요.',
    signature: '{{complex}} 관리사무소',
  },
  errors: {
    no_households_to_invite: '이 동에는 한 번에 초대할 세대가 없어요. 동·호수에서 세대별로 초대할 수 있어요.',
  },
  auditActions: {
    households_invited: '세대 초대 코드 발급',
  },
};
