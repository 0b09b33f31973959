import { useCallback } from 'react';
import { pickupAt } from '#rules/centres';
import { setFulfilment } from '../../services/cart/cart';
import { OfflineBanner } from '../layout/OfflineBanner';
import { Sheet, useSheetSettled } from '../sheet';
import { CentreList } from './CentreList';

/** The centre list in a sheet. Picking a centre closes it, as does the `choose` that `intro` is given. */
export function CentreSheet({ title, onClose, intro, ...list }) {
  const settled = useSheetSettled();
  const choose = useCallback(
    (fulfilment) => {
      setFulfilment(fulfilment);
      onClose();
    },
    [onClose],
  );
  const pick = useCallback((centre) => choose(pickupAt(centre)), [choose]);
  return (
    <Sheet title={title} tall onClose={onClose}>
      <OfflineBanner />
      <CentreList {...list} settled={settled} onPick={pick} intro={intro(choose)} />
    </Sheet>
  );
}
