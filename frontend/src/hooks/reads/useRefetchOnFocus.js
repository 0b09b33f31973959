import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Reads queries again, joining any read that is already under way. */
export const refetchAll = (...queries) =>
  Promise.all(queries.map((query) => query.refetch({ cancelRefetch: false })));

/** Reads a query again whenever its screen comes back into view, unless it is less than `freshMs` old. */
export function useRefetchOnFocus(query, freshMs = 0) {
  const navigation = useNavigation();
  const refresh = useEffectEvent(() => {
    if (query.isEnabled && !(freshMs && Date.now() - query.dataUpdatedAt < freshMs)) refetchAll(query);
  });
  useEffect(() => navigation.addListener('focus', () => refresh()), [navigation]);
  return query;
}
