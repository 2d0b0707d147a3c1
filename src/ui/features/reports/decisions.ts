import type { ReportedItemDetail, ReportResolution } from '@sidefoot/api-contract';

/** For an item that is already hidden, `dismiss` and `hide` are offered as `restore` and `keepHidden`. */
export const RESOLUTIONS = {
  dismiss: 'dismiss',
  restore: 'dismiss',
  hide: 'hide',
  keepHidden: 'hide',
  suspend: 'suspend',
} satisfies Record<string, ReportResolution>;

export type Decision = keyof typeof RESOLUTIONS | 'lift';

/** The decisions that would change something. */
export function listDecisions({
  state,
  isHidden,
  targetType,
  authorStatus,
}: ReportedItemDetail): Decision[] {
  const isOpen = state === 'open';
  const candidates: [Decision, boolean][] = [
    ['dismiss', isOpen && !isHidden],
    ['restore', isHidden],
    ['suspend', authorStatus === 'active'],
    ['lift', authorStatus === 'suspended'],
    ['hide', !isHidden && targetType !== 'user'],
    ['keepHidden', isOpen && isHidden],
  ];
  return candidates.filter(([, isOffered]) => isOffered).map(([decision]) => decision);
}
