import { useCallback } from 'react';
import { pickupAt } from '#rules/centres';
import { useToast } from '../../context/toast';
import { setFulfilment } from '../../services/cart/cart';
import { CentreList } from './CentreList';

/** The centre list as a page, with hours and phone numbers but no stock. */
export function CentreDirectory() {
  const toast = useToast();
  const pick = useCallback(
    (centre) => {
      setFulfilment(pickupAt(centre));
      toast(`Pickup at ${centre.name}`);
    },
    [toast],
  );
  return <CentreList onPick={pick} />;
}
