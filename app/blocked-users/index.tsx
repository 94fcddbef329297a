import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/community/Byline';
import { Button, ListScreen, Row } from '@/components/ui';
import { useBlockedUsers, useUnblockUser } from '@/lib/hooks/use-moderation';

export default function BlockedUsersRoute(): ReactElement {
  const { t } = useTranslation();
  const unblocking = useUnblockUser();
  return (
    <ListScreen
      title={t('moderation.blockedUsers')}
      subtitle={t('moderation.blockedSubtitle')}
      query={useBlockedUsers()}
      renderItem={(member) => (
        <Row
          leading={<MemberAvatar member={member} />}
          title={member.nickname}
          trailing={
            <Button variant="link" label={t('moderation.unblock')} onPress={() => unblocking.mutate(member.id)} />
          }
        />
      )}
      empty={{
        icon: 'account-cancel-outline',
        tone: 'neutral',
        title: t('moderation.noBlockedUsers'),
        message: t('moderation.noBlockedUsersHint'),
      }}
    />
  );
}
