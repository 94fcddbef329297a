import type { TFunction } from 'i18next';

import type { MemberRelation } from '@/lib/api/generated/madang.schemas';

export function formatRelation(t: TFunction, member: { relation: MemberRelation; relationConfirmed: boolean }): string {
  const relation = t(`members.relations.${member.relation}`);
  return member.relationConfirmed ? relation : t('members.unconfirmedRelation', { relation });
}
