import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ReplyBar } from '@/components/community/ReplyBar';
import { AttachmentGallery } from '@/components/media';
import { Callout, Card, Screen, StatStrip, Text } from '@/components/ui';
import type { Complaint } from '@/lib/api/generated/madang.schemas';
import { useReplyToComplaint } from '@/lib/hooks/use-complaints';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import { formatPlate } from '@/lib/utils/parking';

import { isOpen } from './appearances';
import { ComplaintHeading } from './ComplaintCard';
import { RatingCard, ReopeningFooter } from './ComplaintFollowUp';
import { ComplaintHandling } from './ComplaintHandling';
import { ComplaintTimeline } from './ComplaintTimeline';

function ContentCard({ complaint, showsAssignee }: { complaint: Complaint; showsAssignee: boolean }): ReactElement {
  const { summary, photoUrls, rating } = complaint;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const stats = [
    summary.unit
      ? { label: t('complaints.household'), value: formatter.formatUnit(summary.unit) }
      : { label: t('complaints.fields.plate'), value: formatPlate(summary.plate ?? '') },
  ];
  if (showsAssignee)
    stats.push({ label: t('complaints.assignee'), value: summary.assignee?.name ?? t('complaints.unassigned') });
  if (rating !== undefined) stats.push({ label: t('complaints.rating'), value: `${rating} / 5` });
  return (
    <Card flush>
      <View className="gap-3 p-4">
        <ComplaintHeading complaint={summary} />
        <Text selectable>{summary.text}</Text>
        <AttachmentGallery urls={photoUrls} />
      </View>
      <StatStrip stats={stats} />
    </Card>
  );
}

export function ComplaintScreen({
  complaint,
  onRefresh,
}: {
  complaint: Complaint;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { summary, rating, reopenableUntil, events } = complaint;
  const { id, status, visitDate } = summary;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { access } = useProfile();
  const reply = useReplyToComplaint(id);
  const isManager = access === 'manager';
  const canHandle = isManager && isOpen(summary);
  const footer = isOpen(summary) ? (
    <ReplyBar
      draftKey={`complaintReply:${id}`}
      placeholder={t('complaints.replyPlaceholder')}
      mutation={reply}
      onSent={Keyboard.dismiss}
    />
  ) : (
    !isManager && reopenableUntil && <ReopeningFooter id={id} deadline={reopenableUntil} />
  );
  return (
    <Screen onRefresh={onRefresh} footer={footer}>
      {!isManager && isOpen(summary) && visitDate && (
        <Callout
          tone="primary"
          icon="calendar-check-outline"
          message={t('complaints.visitNotice', { date: formatter.formatDate(visitDate) })}
        />
      )}
      <ContentCard complaint={complaint} showsAssignee={!canHandle} />
      {canHandle && <ComplaintHandling complaint={summary} />}
      {access === 'resident' && status === 'resolved' && <RatingCard id={id} rating={rating} />}
      <ComplaintTimeline events={events} />
    </Screen>
  );
}
