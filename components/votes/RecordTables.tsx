import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyValueRow, Row, RowGroup, Section, Text } from '@/components/ui';
import type { Vote, VoteRecord } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { formatPercent } from './labels';
import { buildRecordSections } from './record';

export function RecordTables({ vote, record }: { vote: Vote; record: VoteRecord }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <>
      {buildRecordSections(formatter, vote, record).map(({ title, rows }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {rows.map(({ label, detail, value }, index) => (
              <KeyValueRow
                key={index}
                label={detail ? `${label} (${detail})` : label}
                value={value}
                color={detail ? 'primary' : undefined}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Section title={t('votes.record.byBuilding')}>
        <RowGroup>
          {record.buildings.map(({ building, ...counts }) => (
            <Row
              key={building}
              title={formatter.formatBuilding(building)}
              subtitle={t('votes.record.buildingChannels', counts)}
              trailing={
                <Text strong tabular>
                  {formatPercent(counts.appBallotCount + counts.paperBallotCount, counts.eligibleCount)}
                </Text>
              }
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
