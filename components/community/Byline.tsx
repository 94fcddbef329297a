import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UserAvatar } from '@/components/profile/UserAvatar';
import { Badge, Icon, Text } from '@/components/ui';
import type { CommunityMember } from '@/lib/api/generated/madang.schemas';
import { useLargeText } from '@/lib/hooks/use-large-text';
import { joinClasses } from '@/lib/utils/class-names';

/** `member` is undefined for a deleted account. */
export function MemberAvatar({ member, size = 40 }: { member?: CommunityMember; size?: number }): ReactElement {
  if (member) return <UserAvatar name={member.nickname} photoUrl={member.photoUrl} size={size} />;
  return (
    <View className="items-center justify-center rounded-full bg-surfaceMuted" style={{ width: size, height: size }}>
      <Icon name="account-outline" color="textSecondary" />
    </View>
  );
}

type Props = {
  member?: CommunityMember;
  /** Joined into one line. Falsy entries are left out. */
  details: (string | false | undefined)[];
  official?: boolean;
  avatarSize?: number;
  trailing?: ReactNode;
};

export function Byline({ member, details, official, avatarSize, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <MemberAvatar member={member} size={avatarSize} />
      <View className="flex-1">
        <View className={joinClasses('flex-row items-center gap-x-2', useLargeText() && 'flex-wrap')}>
          <Text strong numberOfLines={1} color={member ? 'text' : 'textSecondary'} className="shrink">
            {member?.nickname ?? t('community.formerResident')}
          </Text>
          {official && <Badge label={t('community.official')} />}
        </View>
        <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
      </View>
      {trailing ? <View className="-my-1 -mr-3">{trailing}</View> : null}
    </View>
  );
}
