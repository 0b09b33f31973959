import { openingStatus, weekAhead } from '#rules/hours';
import { useNow } from '../ui/useNow';
import { useCentres } from './useStock';

/** A centre's `{ open, label, week }`, or null if the phone has no hours for it. */
export function useCentreHours(centreId) {
  const directory = useCentres().data;
  const now = useNow();
  const periods = directory?.items.find(({ id }) => id === centreId)?.openPeriods;
  if (!periods) return null;
  return { ...openingStatus(periods, now, directory.asOf), week: weekAhead(periods, now, directory.asOf) };
}
