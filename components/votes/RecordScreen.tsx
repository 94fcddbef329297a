import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, KeyValueRow, QueryState, Row, RowGroup, Screen, Section, Text } from '@/components/ui';
import type { Vote } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useVoteRecord } from '@/lib/hooks/use-votes';

import { buildRecordSections, useShareRecord } from './record';

export function RecordScreen({ vote }: { vote: Vote }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useVoteRecord(vote.id);
  const share = useShareRecord(vote);
  return (
    <Screen
      title={t('votes.record.title')}
      subtitle={vote.title}
      footer={
        query.data && (
          <Button
            icon="printer-outline"
            label={t('votes.record.share')}
            loading={share.isPending}
            onPress={share.mutate}
          />
        )
      }
    >
      <QueryState query={query}>
        {(record) =>
          buildRecordSections(formatter, vote, record).map(({ title, rows }) => (
            <Section key={title} title={title}>
              <RowGroup>
                {rows.map(({ label, detail, value }, index) =>
                  detail ? (
                    <Row
                      key={index}
                      title={label}
                      subtitle={detail}
                      trailing={
                        <Text strong tabular className="max-w-[55%]">
                          {value}
                        </Text>
                      }
                    />
                  ) : (
                    <KeyValueRow key={index} label={label} value={value} />
                  ),
                )}
              </RowGroup>
            </Section>
          ))
        }
      </QueryState>
    </Screen>
  );
}
