import type { Vote, VoteResult, VoteScope, VoteSummary } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';
import type { Formatter } from '@/lib/utils/format';

export function countBallots(vote: Vote): number {
  return vote.appBallotCount + vote.paperBallotCount;
}

export function formatPercent(count: number, total: number): string {
  return `${(total > 0 ? Math.round((count * 1000) / total) / 10 : 0).toFixed(1)}%`;
}

export function formatBallotCount(formatter: Formatter, count: number): string {
  return i18n.t('votes.ballotCount', { count, formattedCount: formatter.formatNumber(count) });
}

export function formatTurnout(
  formatter: Formatter,
  scope: VoteScope,
  ballotCount: number,
  eligibleCount: number,
): string {
  return i18n.t(scope === 'member' ? 'votes.turnoutOfMembers' : 'votes.turnoutOfUnits', {
    ballots: formatter.formatNumber(ballotCount),
    eligible: formatter.formatNumber(eligibleCount),
  });
}

export function formatBuildings(formatter: Formatter, buildings: string[]): string {
  return buildings.map((building) => formatter.formatBuilding(building)).join(', ') || i18n.t('notices.wholeComplex');
}

/** The date that matters in the vote's status, and who votes. */
export function formatByline(formatter: Formatter, vote: Vote | VoteSummary): string {
  const opens = i18n.t('votes.opensAt', { time: formatter.formatDateTime(vote.opensAt) });
  const closes = i18n.t('votes.closesAt', { time: formatter.formatDateTime(vote.closesAt) });
  const closed = i18n.t('votes.closedAt', {
    date: formatter.formatDay(formatter.getDateOf(vote.closedAt ?? vote.closesAt)),
  });
  const timing = { draft: opens, scheduled: opens, open: closes, counting: closed, closed }[vote.status];
  return `${timing} · ${i18n.t(`votes.scopes.${vote.scope}`)}`;
}

/** The threshold and, once there is a result, whether it was met. Undefined for a vote without one. */
export function formatThreshold({ threshold, result }: Vote): string | undefined {
  if (!threshold) return undefined;
  const options = { threshold: i18n.t(`votes.thresholds.${threshold}`) };
  if (!result) return i18n.t('votes.thresholdRequired', options);
  return i18n.t(result.thresholdMet ? 'votes.thresholdMet' : 'votes.thresholdNotMet', options);
}

/** An option is chosen only if it leads alone and any threshold was met. */
export function getOptionOutcome(
  { leadingIndexes, thresholdMet }: VoteResult,
  index: number,
): 'selected' | 'mostVotes' | 'tie' | undefined {
  if (!leadingIndexes.includes(index)) return undefined;
  if (leadingIndexes.length > 1) return 'tie';
  return thresholdMet === false ? 'mostVotes' : 'selected';
}
