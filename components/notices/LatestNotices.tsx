import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, RowGroup, Section, SkeletonRows } from '@/components/ui';
import type { QueryLike } from '@/components/ui/QueryState';
import type { NoticeSummary } from '@/lib/api/generated/madang.schemas';

import { NoticeRow } from './NoticeRow';

const NOTICE_COUNT = 3;

export function LatestNotices({ query }: { query: QueryLike<NoticeSummary[]> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('notices.title')} action={{ label: t('common.seeAll'), onPress: () => router.push('/notices') }}>
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={NOTICE_COUNT} hasIcon={false} />}
        empty={{ icon: 'bullhorn-outline', title: t('notices.emptyTitle'), message: t('notices.emptyMessage') }}
      >
        {(notices) => (
          <RowGroup>
            {notices.slice(0, NOTICE_COUNT).map((notice) => (
              <NoticeRow key={notice.id} notice={notice} />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
