import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button, Callout, Sheet, Text } from '@/components/ui';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { copyText } from '@/lib/utils/clipboard';
import { buildInvitationLink } from '@/lib/utils/invitation-letters';

type Props = PropsWithChildren<{ title: string; code: string; expiresAt: string; onClose: () => void }>;

/** Shows a new code once. The children are further actions. */
export function InvitationSheet({ title, code, expiresAt, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="items-center gap-1 pb-2">
        <View
          accessible
          role="img"
          aria-label={t('invitations.qrLabel')}
          className="mb-2 overflow-hidden rounded-control"
        >
          <QRCode value={buildInvitationLink(code)} size={180} quietZone={20} />
        </View>
        <Text selectable tabular variant="title">
          {code}
        </Text>
        <Text variant="secondary">{t('invitations.expiresOn', { date: formatter.formatDateTime(expiresAt) })}</Text>
      </View>
      <Callout tone="warning" message={t('invitations.shownOnce')} />
      <Button
        variant="soft"
        icon="content-copy"
        label={t('invitations.copy')}
        onPress={() => copyText(code, t('invitations.copied'))}
      />
      {children}
    </Sheet>
  );
}
