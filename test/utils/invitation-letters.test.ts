import { Formatter } from '@/lib/utils/format';
import { buildInvitationLetters } from '@/lib/utils/invitation-letters';

it('names the last whole day on which the code of a letter works', () => {
  const batch = {
    items: [{ code: 'ABCD-EFGH-JKLM', unit: { building: '101', number: '101' } }],
    expiresAt: '2027-04-09T01:00:00Z',
  };

  const letters = buildInvitationLetters(batch, '푸른숲아파트', new Formatter('en', 'Asia/Seoul'));

  expect(letters).toContain('until Apr\u00a08, 2027');
});
