export default {
  title: '삭제할까요?',
};
