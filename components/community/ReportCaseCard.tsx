import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentGallery } from '@/components/media';
import { Badge, Button, Card, Text, useDialogs } from '@/components/ui';
import { type ReportCase, ReportReason, type ReportResolution } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { Byline } from './Byline';

type Props = { reportCase: ReportCase; onResolve: (resolution: ReportResolution) => Promise<void> };

export function ReportCaseCard({ reportCase, onResolve }: Props): ReactElement {
  const { id, targetKind, author, hidden, reasons, copies, createdAt } = reportCase;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { promptText } = useDialogs();
  const keepAction = hidden ? 'restore' : 'dismiss';
  const removeAction = targetKind === 'user' ? 'warn' : 'remove';

  function promptDecision(decision: ReportResolution['decision']): void {
    const action = decision === 'keep' ? keepAction : removeAction;
    void promptText({
      title: t(`moderation.cases.prompts.${action}`),
      message: t(action === 'dismiss' ? 'moderation.reasonIsLogged' : 'moderation.reasonIsSent'),
      inputLabel: t('moderation.reason'),
      confirmLabel: t(`moderation.cases.actions.${action}`),
      maxLength: 200,
      destructive: decision === 'remove',
      onSubmit: (reason) => onResolve({ decision, reason }),
    });
  }

  return (
    <Card>
      <Byline member={author} details={[t(`moderation.kinds.${targetKind}`), formatter.formatAge(createdAt)]} />
      {copies.map((copy, index) => (
        <View key={`${id}-${index}`} className="gap-2 rounded-control bg-surfaceMuted p-3">
          <Text variant="caption">{t(index === 0 ? 'moderation.cases.copy' : 'moderation.cases.editedCopy')}</Text>
          <Text selectable>{copy.text}</Text>
          <AttachmentGallery urls={copy.photoUrls} />
        </View>
      ))}
      <View className="flex-row flex-wrap gap-2">
        {hidden && <Badge tone="danger" label={t('moderation.cases.hidden')} />}
        {Object.values(ReportReason).map((reason) => {
          const reportCount = reasons.filter((given) => given === reason).length;
          return (
            reportCount > 0 && (
              <Badge key={reason} tone="warning" label={`${t(`moderation.reasons.${reason}`)} ${reportCount}`} />
            )
          );
        })}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="soft"
          label={t(`moderation.cases.actions.${keepAction}`)}
          onPress={() => promptDecision('keep')}
          className="min-w-[45%] grow"
        />
        <Button
          variant="danger"
          label={t(`moderation.cases.actions.${removeAction}`)}
          onPress={() => promptDecision('remove')}
          className="min-w-[45%] grow"
        />
      </View>
    </Card>
  );
}
