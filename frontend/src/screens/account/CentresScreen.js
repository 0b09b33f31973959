import { useCallback } from 'react';
import { pickupAt } from '#rules/centres';
import { CentreList } from '../../components/centres/CentreList';
import { Screen } from '../../components/layout/Screen';
import { useToast } from '../../context/toast';
import { setFulfilment } from '../../services/cart';

export function CentresScreen() {
  const toast = useToast();
  const pick = useCallback(
    (centre) => {
      setFulfilment(pickupAt(centre));
      toast(`Pickup at ${centre.name}`);
    },
    [toast],
  );
  return (
    <Screen title="Trade centres">
      <CentreList onPick={pick} />
    </Screen>
  );
}
