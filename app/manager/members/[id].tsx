import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalForm } from '@/components/members/ApprovalForm';
import { MemberRow } from '@/components/members/MemberRow';
import { QueryGate, RowGroup, Screen, SkeletonCards } from '@/components/ui';
import { useMember } from '@/lib/hooks/use-members';

export default function MemberRequestRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useMember(id)} title={t('members.reviewTitle')} skeleton={<SkeletonCards count={2} />}>
      {(member) =>
        member.status === 'pending' ? (
          <ApprovalForm member={member} />
        ) : (
          <Screen title={t('members.reviewTitle')} subtitle={t('members.errors.already_decided')}>
            <RowGroup>
              <MemberRow member={member} />
            </RowGroup>
          </Screen>
        )
      }
    </QueryGate>
  );
}
