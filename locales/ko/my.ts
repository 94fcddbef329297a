export default {
  display: '화면',
  language: '언어',
  theme: '테마',
  themes: {
    system: '기기 설정',
    light: '밝게',
    dark: '어둡게',
  },
  haptics: '진동',
  hapticsHint: '문이 열리거나 저장되면 짧게 울려요',
  account: '계정',
  notificationSettings: '알림 설정',
  changeNickname: '닉네임 변경',
  signOut: '로그아웃',
  signOutTitle: '로그아웃할까요?',
  signOutMessage: '이 기기에 저장된 내용과 작성 중인 글이 지워져요.',
};
