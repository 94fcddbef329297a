import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { checklistItems, itemIcons, resultTones } from '@/components/fire-inspection/checklist';
import { DefectCard } from '@/components/fire-inspection/DefectCard';
import { Badge, Button, Callout, QueryState, Row, RowGroup, Screen, Section, StateCard } from '@/components/ui';
import type { FireAnswer, FireInspection } from '@/lib/api/generated/madang.schemas';
import { useHouseholdFireInspection } from '@/lib/hooks/use-fire-inspections';
import { useFormatter } from '@/lib/hooks/use-formatter';

type Props = { inspection: FireInspection; answers: FireAnswer[]; isOpen: boolean };

function HouseholdReport({ inspection, answers, isOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const submittedAt = answers[0]?.submittedAt;
  const defects = answers.filter(({ result }) => result === 'defect');
  const pendingState = isOpen ? 'due' : 'closed';
  const tone = submittedAt ? 'success' : 'warning';
  return (
    <>
      <RowGroup>
        <Row
          icon={submittedAt ? 'check-decagram-outline' : 'calendar-clock-outline'}
          tone={tone}
          title={inspection.title}
          subtitle={
            submittedAt
              ? t('fireInspection.submittedAt', { time: formatter.formatDateTime(submittedAt) })
              : t('fireInspection.dueOn', { date: formatter.formatDate(inspection.dueDate) })
          }
          trailing={<Badge tone={tone} label={t(`fireInspection.states.${submittedAt ? 'done' : pendingState}`)} />}
        />
      </RowGroup>
      {!isOpen && !submittedAt && <Callout tone="warning" message={t('fireInspection.missed')} />}
      {defects.length > 0 && (
        <Section title={t('fireInspection.defects')}>
          {defects.map((answer) => (
            <DefectCard key={answer.id} answer={answer} />
          ))}
        </Section>
      )}
      <Section title={t('fireInspection.checklist')}>
        <RowGroup>
          {checklistItems.map((item) => {
            const result = answers.find((answer) => answer.item === item)?.result;
            return (
              <Row
                key={item}
                icon={itemIcons[item]}
                tone={result ? resultTones[result] : 'neutral'}
                title={t(`fireInspection.items.${item}.name`)}
                trailing={result && <Badge tone={resultTones[result]} label={t(`fireInspection.results.${result}`)} />}
              />
            );
          })}
        </RowGroup>
      </Section>
    </>
  );
}

export default function FireInspectionRoute(): ReactElement {
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  const query = useHouseholdFireInspection();
  const { inspection, answers = [] } = query.data ?? {};
  const isOpen = inspection !== undefined && inspection.dueDate >= today;
  const isEditable = isOpen && answers.every(({ complaintId }) => complaintId === undefined);
  const isSubmitted = answers.length > 0;
  return (
    <Screen
      title={t('fireInspection.title')}
      subtitle={t('fireInspection.subtitle')}
      footer={
        isEditable && (
          <Button
            variant={isSubmitted ? 'neutral' : 'primary'}
            label={t(isSubmitted ? 'fireInspection.revise' : 'fireInspection.start')}
            onPress={() => router.push('/fire-inspection/checklist')}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() =>
          inspection ? (
            <HouseholdReport inspection={inspection} answers={answers} isOpen={isOpen} />
          ) : (
            <StateCard
              icon="fire-extinguisher"
              title={t('fireInspection.noneTitle')}
              message={t('fireInspection.noneMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
