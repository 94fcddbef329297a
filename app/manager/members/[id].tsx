import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalForm } from '@/components/members/ApprovalForm';
import { QueryGate, Screen, StateCard } from '@/components/ui';
import type { Member } from '@/lib/api/generated/madang.schemas';
import { useMember } from '@/lib/hooks/use-members';
import { useUnit } from '@/lib/hooks/use-units';

function RequestScreen({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const unitQuery = useUnit(member.unitId);
  if (member.status !== 'pending') {
    return (
      <Screen title={t('members.reviewTitle')}>
        <StateCard icon="account-check-outline" title={t('members.errors.already_decided')} />
      </Screen>
    );
  }
  return (
    <QueryGate query={unitQuery} title={t('members.reviewTitle')}>
      {(unit) => <ApprovalForm member={member} unit={unit} />}
    </QueryGate>
  );
}

export default function MemberRequestRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useMember(id)} title={t('members.reviewTitle')}>
      {(member) => <RequestScreen member={member} />}
    </QueryGate>
  );
}
