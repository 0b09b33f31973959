import { useCallback, useEffect, useEffectEvent } from 'react';
import { pickupAt } from '#rules/centres';
import { setFulfilment } from '../../services/cart';
import { OfflineBanner } from '../layout/OfflineBanner';
import { Sheet } from '../ui/Sheet';
import { CentreList } from './CentreList';

/** The centre list in a sheet. It opens on the saved figures and reads them again; picking a centre closes it. */
export function CentreSheet({ title, onClose, intro, ...list }) {
  const opened = useEffectEvent(() => list.onRefresh?.());
  useEffect(() => {
    opened();
  }, []);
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
      <CentreList {...list} onPick={pick} intro={(shown) => intro({ ...shown, choose })} />
    </Sheet>
  );
}
