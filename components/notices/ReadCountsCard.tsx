import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ProgressBar, QueryState, Section, Skeleton, StatStrip, Text } from '@/components/ui';
import type { QueryLike } from '@/components/ui/QueryState';
import type { NoticeReadCounts } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

type Props = { noticeId: string; query: QueryLike<NoticeReadCounts> };

export function ReadCountsCard({ noticeId, query }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Section title={t('notices.reads.title')}>
      <QueryState query={query} skeleton={<Skeleton className="h-52" />}>
        {({ householdCount, joinedCount, readCount }) => (
          <Card flush>
            <View className="gap-3 p-4">
              <Text tabular variant="section">
                {t('notices.reads.summary', {
                  read: formatter.formatNumber(readCount),
                  total: formatter.formatNumber(householdCount),
                })}
              </Text>
              <ProgressBar value={readCount} max={householdCount} label={t('notices.reads.title')} />
              <Button
                variant="soft"
                label={t('notices.reads.unreadTitle')}
                onPress={() => router.push(`/manager/notices/unread/${noticeId}`)}
              />
            </View>
            <StatStrip
              stats={[
                { label: t('notices.reads.read'), value: formatter.formatNumber(readCount) },
                { label: t('notices.reads.joined'), value: formatter.formatNumber(joinedCount - readCount) },
                { label: t('notices.reads.unjoined'), value: formatter.formatNumber(householdCount - joinedCount) },
              ]}
            />
          </Card>
        )}
      </QueryState>
    </Section>
  );
}
