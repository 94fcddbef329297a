export default {
  chooseDoor: '어느 문을 열까요?',
  elevatorCalled: '엘리베이터를 {{floor}}층행으로 불렀어요',
  status: {
    idle: '문 열기',
    opening: '여는 중',
    opened: '문을 열었어요',
    failed: '눌러서 다시 열기',
  },
};
