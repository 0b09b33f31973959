import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { session } from '../../services/account/session';
import { keys } from '../../services/cache/queries';
import { server } from '../../services/network/server';
import { useRefetchOnFocus } from '../reads/useRefetchOnFocus';

export const useSignedIn = () => useStore(session, (state) => state.signedIn);

/** The signed-in buyer's profile; `data` is undefined for a guest. */
export function useMe({ refetchInterval } = {}) {
  const enabled = useSignedIn();
  // A guest watches another key, so nothing of the last profile lingers in a screen that stays mounted.
  return useRefetchOnFocus(
    useQuery({
      queryKey: enabled ? keys.me() : keys.guest(),
      queryFn: () => server.getMe(),
      enabled,
      refetchInterval,
    }),
  );
}

/** The supplier's name, phone and GST number, and whether it takes cards. */
export const useSupplierQuery = () =>
  useQuery({ queryKey: keys.store(), queryFn: () => server.getStore(), staleTime: 60_000 });

export const useSupplier = () => useSupplierQuery().data;
