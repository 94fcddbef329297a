import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportCaseCard } from '@/components/community/ReportCaseCard';
import { ListScreen, SkeletonCards } from '@/components/ui';
import { useReportCases, useResolveReportCase } from '@/lib/hooks/use-moderation';

export default function ReportCasesRoute(): ReactElement {
  const { t } = useTranslation();
  const resolution = useResolveReportCase();
  return (
    <ListScreen
      title={t('moderation.cases.title')}
      subtitle={t('moderation.cases.subtitle')}
      layout="cards"
      query={useReportCases()}
      renderItem={(reportCase) => (
        <ReportCaseCard
          reportCase={reportCase}
          onResolve={(input) => resolution.mutateAsync({ id: reportCase.id, ...input })}
        />
      )}
      skeleton={<SkeletonCards />}
      empty={{
        icon: 'shield-check-outline',
        tone: 'success',
        title: t('moderation.cases.emptyTitle'),
        message: t('moderation.cases.emptyMessage'),
      }}
    />
  );
}
