import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useToast } from '../../context/toast';
import { farewell } from '../../services/account/farewell';

/** Whichever call learns that the account was deleted, and on whichever screen, the buyer is told and starts again. */
export function useFarewell(container, ready) {
  const due = useStore(farewell, (state) => state.due);
  const toast = useToast();
  useEffect(() => {
    if (!due || !ready) return;
    farewell.setState({ due: false });
    toast('Your account has been deleted');
    container.resetRoot({ routes: [{ name: 'Tabs' }] });
  }, [due, ready, container, toast]);
}
