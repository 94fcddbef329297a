import { formatPhone } from '@/lib/utils/phone';

it.each([
  ['01012345678', '010-\u20601234-\u20605678'],
  ['02-000-7700', '02-\u2060000-\u20607700'],
  ['+821012345678', '+821012345678'],
])('formats the phone number %s without a line break', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
