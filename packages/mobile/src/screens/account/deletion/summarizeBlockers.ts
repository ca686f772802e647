import type { TFunction } from 'i18next';
import { getEpochMs } from '../../../helpers/time';
import type { DeletionBlocker } from '../../../services/generated';

/** Returns a phrase such as "an active parking session and 2 valid tickets". */
export function listBlockerKinds(
  t: TFunction,
  blockers: DeletionBlocker[]
): string {
  const kinds = new Set(blockers.map(blocker => blocker.kind));
  const phrases = [...kinds].map(kind => {
    const count = blockers.filter(blocker => blocker.kind === kind).length;
    return t(`deletion.blocked.counts.${kind}`, { count });
  });
  const last = phrases.pop() ?? '';
  if (phrases.length === 0) return last;
  return t('deletion.blocked.conjunction', {
    others: phrases.join(', '),
    last,
  });
}

/** Returns when the last blocker ends, or null when one has no end time. */
export function getLatestEndMs(blockers: DeletionBlocker[]): number | null {
  const latestEndMs = Math.max(
    ...blockers.map(({ endsAt }) => (endsAt ? getEpochMs(endsAt) : Infinity))
  );
  return Number.isFinite(latestEndMs) ? latestEndMs : null;
}
