import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FormScreen, OptionField, useSchemaForm } from '@/components/form';
import { Callout, Card } from '@/components/ui';
import type { Member, UnitHousehold } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useApproveMember } from '@/lib/hooks/use-members';
import { shiftDate } from '@/lib/utils/dates';
import { navigateBack } from '@/lib/utils/navigation';
import { approvalSchema, MAX_SCHEDULE_DAYS } from '@/lib/validations/membership';

import { RelationField } from './MemberFields';
import { RejectionButton } from './RejectionButton';
import { RequestSummary } from './RequestCard';

function joinNames(household: UnitHousehold | undefined): string {
  return household?.members.map(({ name }) => name).join(', ') ?? '';
}

export function ApprovalForm({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  const approve = useApproveMember(member.id);
  const { households = [] } = member;
  const form = useSchemaForm(approvalSchema, {
    relation: member.relation,
    household: member.needsHouseholdChoice ? undefined : 'current',
    moveInDate: '',
  });
  const choice = useWatch({ control: form.control, name: 'household' });
  const current = households.find(({ status }) => status === 'current');

  const existingOptions = households.map((household) => ({
    value: household.status,
    label: t(`members.choices.${household.status}`),
    description: joinNames(household) || t(household.hadMembers ? 'members.previousOccupants' : 'members.noMembers'),
    icon: household.status === 'current' ? ('home-account' as const) : ('truck-outline' as const),
  }));
  const newOption = {
    value: 'new',
    label: t('members.choices.new'),
    description: t('members.newHouseholdHint'),
    icon: 'home-plus-outline' as const,
  };
  const hasIncoming = households.some(({ status }) => status === 'incoming');
  const earliestDate = shiftDate(today, -MAX_SCHEDULE_DAYS);

  return (
    <FormScreen
      form={form}
      confirmsDiscard={false}
      title={t('members.reviewTitle')}
      submitLabel={t('members.approve')}
      onSubmit={(values) => approve.mutateAsync(values).then(navigateBack)}
    >
      <Card flush className="px-4">
        <RequestSummary member={member} />
      </Card>
      <OptionField
        name="household"
        label={t('members.household')}
        options={hasIncoming ? existingOptions : [...existingOptions, newOption]}
      />
      {choice === 'new' && (
        <Card>
          <DateField
            name="moveInDate"
            label={t('members.moveInDate')}
            hint={t('members.moveInDateHint')}
            minDate={current?.moveInDate && current.moveInDate > earliestDate ? current.moveInDate : earliestDate}
            maxDate={shiftDate(today, MAX_SCHEDULE_DAYS)}
          />
          {joinNames(current) !== '' && (
            <Callout
              tone="danger"
              icon="alert-outline"
              message={t('members.replacementWarning', { names: joinNames(current) })}
            />
          )}
        </Card>
      )}
      <Card>
        <RelationField />
      </Card>
      <RejectionButton member={member} onRejected={navigateBack} />
    </FormScreen>
  );
}
