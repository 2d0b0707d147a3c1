import { INSIGHTS_MONTH_COUNT, POSITIONS, type Insights } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { listRecentMonths } from '../../time/timeZones';
import { assertPaidPlan } from '../membership/paidPlan';
import { getUser } from '../users/service';
import { countCompletedMatches, type MatchCountRow } from './repository';

function sumMatchCounts(
  rows: MatchCountRow[],
  isIncluded: (row: MatchCountRow) => boolean,
): number {
  return rows.filter(isIncluded).reduce((sum, row) => sum + row.matchCount, 0);
}

export async function getInsights(context: ServiceContext, userId: string): Promise<Insights> {
  await assertPaidPlan(context, userId);
  const now = context.clock.now();
  const { city } = await getUser(context, userId);
  const rows = await countCompletedMatches(context, userId, now);
  const playedRows = rows.filter(
    row => row.attendance !== 'absent' && row.attendance !== 'no_show',
  );

  const attendanceCounts = {
    present: sumMatchCounts(rows, row => row.attendance === 'present'),
    absent: sumMatchCounts(rows, row => row.attendance === 'absent'),
    no_show: sumMatchCounts(rows, row => row.attendance === 'no_show'),
  };
  const markedCount = sumMatchCounts(rows, row => row.attendance !== 'unknown');
  const positions = POSITIONS.map(position => ({
    position,
    matchCount: sumMatchCounts(playedRows, row => row.position === position),
  }));

  return {
    months: listRecentMonths(INSIGHTS_MONTH_COUNT, city?.timeZone ?? 'UTC', now).map(month => ({
      month,
      matchCount: sumMatchCounts(playedRows, row => row.month === month),
    })),
    attendanceCounts,
    attendanceRate: markedCount === 0 ? null : attendanceCounts.present / markedCount,
    positions: positions
      .filter(({ matchCount }) => matchCount > 0)
      .sort((first, second) => second.matchCount - first.matchCount),
  };
}
