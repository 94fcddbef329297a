import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Callout, Card, QueryState, RowGroup, Screen, Section, StateCard, Text } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';
import type { RepairReserveCertificate } from '@/lib/api/generated/madang.schemas';
import { useRepairReserveCertificate } from '@/lib/hooks/use-fees';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { showBanner } from '@/lib/utils/banner';
import { buildCertificateDocument, formatCertificatePeriod } from '@/lib/utils/fee-certificate';

import { AmountRow } from './AmountRow';
import { FeeSkeleton } from './FeeSkeleton';

type CertificateProps = { certificate: RepairReserveCertificate };

function ShareButton({ certificate }: CertificateProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { files } = useAdapters();
  const [isSharing, setSharing] = useState(false);
  function shareCertificate(): void {
    setSharing(true);
    const name = `${t('fees.certificate.title')} ${formatter.formatUnit(certificate.unit)}`;
    files
      .shareHtmlAsPdf({ name, html: buildCertificateDocument(certificate, formatter) })
      .catch(() => showBanner('danger', t('fees.certificate.shareFailed')))
      .finally(() => setSharing(false));
  }
  return (
    <Button
      icon="share-variant-outline"
      label={t('fees.certificate.share')}
      loading={isSharing}
      onPress={shareCertificate}
    />
  );
}

function CertificateContent({ certificate }: CertificateProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { months, total } = certificate;
  if (months.length === 0) {
    return (
      <StateCard
        icon="file-certificate-outline"
        title={t('fees.certificate.empty')}
        message={t('fees.certificate.emptyHint')}
      />
    );
  }
  return (
    <>
      <Card>
        <View accessible>
          <Text variant="secondary">{t('fees.certificate.total')}</Text>
          <Text tabular variant="figure">
            {formatter.formatAmount(total)}
          </Text>
          <Text variant="secondary">
            {formatCertificatePeriod(certificate, formatter)} ·{' '}
            {t('fees.certificate.monthCount', { count: months.length })}
          </Text>
        </View>
      </Card>
      <Callout message={t('fees.certificate.billedNote')} />
      {months.some(({ partial }) => partial) && (
        <Callout tone="warning" icon="calendar-alert-outline" message={t('fees.certificate.partialNote')} />
      )}
      <Section title={t('fees.certificate.byMonth')}>
        <RowGroup>
          {months.map(({ month, amount, partial }) => (
            <AmountRow key={month} label={formatter.formatMonth(month)} amount={amount}>
              {partial && <Badge tone="warning" label={t('fees.certificate.partial')} />}
            </AmountRow>
          ))}
        </RowGroup>
        <Text variant="caption" className="px-1">
          {t('fees.certificate.coverageNote')}
        </Text>
      </Section>
    </>
  );
}

/** The resident's own certificate, or for a manager that of `householdId`. */
export function CertificateScreen({ householdId }: { householdId?: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useRepairReserveCertificate(householdId);
  const { data } = query;
  return (
    <Screen
      title={t('fees.certificate.title')}
      subtitle={data && [formatter.formatUnit(data.unit), data.memberNames.join(', ')].filter(Boolean).join(' · ')}
      footer={data && data.months.length > 0 && <ShareButton certificate={data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<FeeSkeleton />}>
        {(certificate) => <CertificateContent certificate={certificate} />}
      </QueryState>
    </Screen>
  );
}
