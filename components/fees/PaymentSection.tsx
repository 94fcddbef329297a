import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, KeyValueRow, Row, RowGroup, Section, Text } from '@/components/ui';
import type { FeeBankAccount, FeeStatement } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { showBanner } from '@/lib/utils/banner';

function BankAccountRow({ account }: { account: FeeBankAccount }): ReactElement {
  const { t } = useTranslation();
  async function copyNumber(): Promise<void> {
    const isCopied = await setStringAsync(account.number).catch(() => false);
    showBanner(isCopied ? 'success' : 'danger', t(isCopied ? 'fees.accountCopied' : 'fees.copyFailed'));
  }
  return (
    <Row
      icon="bank-outline"
      tone="info"
      title={account.number}
      subtitle={[account.bankName, account.holder].filter(Boolean).join(' · ')}
      trailing={<IconButton plain icon="content-copy" label={t('fees.copyAccount')} onPress={copyNumber} />}
    />
  );
}

type Props = { statement: FeeStatement; bankAccount?: FeeBankAccount };

export function PaymentSection({ statement: { summary, arrears, amountDue }, bankAccount }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Section title={t('fees.payment')}>
      <RowGroup>
        {arrears ? (
          <KeyValueRow
            label={t('fees.arrears')}
            value={formatter.formatAmount(arrears)}
            color={arrears > 0 ? 'danger' : undefined}
          />
        ) : null}
        {amountDue !== undefined && (
          <KeyValueRow label={t('fees.amountDue')} value={formatter.formatAmount(amountDue)} />
        )}
        <KeyValueRow label={t('fees.dueDate')} value={formatter.formatDate(summary.dueDate, 'full')} />
        {bankAccount && <BankAccountRow account={bankAccount} />}
      </RowGroup>
      <Text variant="caption" className="px-1">
        {t('fees.paymentHint')}
      </Text>
    </Section>
  );
}
