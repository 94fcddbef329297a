import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Icon,
  MonthCalendar,
  QueryState,
  Row,
  RowGroup,
  Sheet,
  SkeletonRows,
  useDialogs,
} from '@/components/ui';
import type { ComplaintSummary } from '@/lib/api/generated/madang.schemas';
import {
  useAssignComplaint,
  useComplaintAssignees,
  useScheduleComplaintVisit,
  useSetComplaintStatus,
} from '@/lib/hooks/use-complaints';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { getMonthOf, shiftDate } from '@/lib/utils/dates';
import { MAX_REPLY_LENGTH } from '@/lib/validations/community';

const MAX_VISIT_LEAD_DAYS = 365;

type SheetProps = { value?: string; onSelect: (value?: string) => void; onClose: () => void };

function AssigneeSheet({ value, onSelect, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useComplaintAssignees();
  return (
    <Sheet title={t('complaints.assignee')} onClose={onClose}>
      <QueryState query={query} skeleton={<SkeletonRows count={2} />}>
        {(assignees) => (
          <View>
            {[...assignees, { userId: undefined, name: t('complaints.unassigned') }].map(({ userId, name }) => (
              <Row
                key={userId ?? 'none'}
                title={name}
                trailing={userId === value && <Icon name="check" color="primary" />}
                onPress={() => onSelect(userId)}
              />
            ))}
          </View>
        )}
      </QueryState>
    </Sheet>
  );
}

function VisitSheet({ value, onSelect, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  const lastDate = shiftDate(today, MAX_VISIT_LEAD_DAYS);
  const [month, setMonth] = useState(getMonthOf(value && value > today ? value : today));
  return (
    <Sheet title={t('complaints.visitDate')} onClose={onClose}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        minMonth={getMonthOf(today)}
        maxMonth={getMonthOf(lastDate)}
        selectedDate={value}
        onSelect={onSelect}
        isDisabled={(date) => date < today || date > lastDate}
      />
      {value !== undefined && (
        <Button variant="neutral" label={t('complaints.cancelVisit')} onPress={() => onSelect()} />
      )}
    </Sheet>
  );
}

/** The manager's controls for an open complaint. */
export function ComplaintHandling({ complaint }: { complaint: ComplaintSummary }): ReactElement {
  const { id, status, assignee, visitDate } = complaint;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { promptText } = useDialogs();
  const [openSheet, setOpenSheet] = useState<'assignee' | 'visit'>();
  const statusChange = useSetComplaintStatus(id);
  const assignment = useAssignComplaint(id);
  const scheduling = useScheduleComplaintVisit(id);
  const closeSheet = (): void => setOpenSheet(undefined);

  function selectAssignee(userId?: string): void {
    closeSheet();
    assignment.mutate({ userId });
  }

  function selectVisitDate(date?: string): void {
    closeSheet();
    scheduling.mutate({ date });
  }

  function promptClosing(closingStatus: 'resolved' | 'rejected'): void {
    void promptText({
      title: t(`complaints.closing.${closingStatus}.title`),
      message: t('complaints.closing.message'),
      inputLabel: t(`complaints.closing.${closingStatus}.note`),
      confirmLabel: t(`complaints.closing.${closingStatus}.action`),
      initialText: closingStatus === 'resolved' ? t('complaints.closing.defaultNote') : undefined,
      maxLength: MAX_REPLY_LENGTH,
      destructive: closingStatus === 'rejected',
      onSubmit: (note) => statusChange.mutateAsync({ status: closingStatus, note }),
    });
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="account-outline"
          title={t('complaints.assignee')}
          value={assignee?.name ?? t('complaints.unassigned')}
          onPress={() => setOpenSheet('assignee')}
        />
        <Row
          icon="calendar-check-outline"
          title={t('complaints.visitDate')}
          value={visitDate ? formatter.formatDate(visitDate) : t('complaints.noVisit')}
          onPress={() => setOpenSheet('visit')}
        />
      </RowGroup>
      {status === 'received' && (
        <Button
          label={t('complaints.start')}
          loading={statusChange.isPending}
          onPress={() => statusChange.mutate({ status: 'inProgress' })}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="danger"
          label={t('complaints.closing.rejected.action')}
          onPress={() => promptClosing('rejected')}
          className="min-w-[45%] grow"
        />
        <Button
          variant={status === 'received' ? 'soft' : 'primary'}
          label={t('complaints.closing.resolved.action')}
          onPress={() => promptClosing('resolved')}
          className="min-w-[45%] grow"
        />
      </View>
      {openSheet === 'assignee' && (
        <AssigneeSheet value={assignee?.userId} onSelect={selectAssignee} onClose={closeSheet} />
      )}
      {openSheet === 'visit' && <VisitSheet value={visitDate} onSelect={selectVisitDate} onClose={closeSheet} />}
    </>
  );
}
