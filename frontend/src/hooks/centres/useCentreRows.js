import { useMemo } from 'react';
import { orderCentres, withCoverage } from '#rules/centres';
import { useReadAt } from '../reads/useReadAt';

/** The directory in display order, each centre with its distance and its cover of the `needs`. */
export function useCentreRows(directory, here, needs) {
  useReadAt(needs.map((need) => need.levels?.readAt));
  const ordered = useMemo(() => orderCentres(directory?.items ?? [], here), [directory?.items, here]);
  return useMemo(() => withCoverage(ordered, needs), [ordered, needs]);
}
