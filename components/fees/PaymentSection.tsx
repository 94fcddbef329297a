import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, KeyValueRow, Row, RowGroup, Section, Text } from '@/components/ui';
import type { FeeBankAccount, FeeStatement } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { copyText } from '@/lib/utils/clipboard';

function BankAccountRow({ account }: { account: FeeBankAccount }): ReactElement {
  const { t } = useTranslation();
  const copyNumber = (): Promise<void> => copyText(account.number, t('fees.accountCopied'));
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
