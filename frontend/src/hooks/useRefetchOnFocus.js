import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Reads queries again, joining any read that is already under way. */
export const refetchAll = (...queries) =>
  Promise.all(queries.map((query) => query.refetch({ cancelRefetch: false })));

/** Reads a query again whenever its screen comes back into view. */
export function useRefetchOnFocus(query) {
  const navigation = useNavigation();
  const { refetch, isEnabled } = query;
  useEffect(
    () => navigation.addListener('focus', () => isEnabled && refetchAll({ refetch })),
    [navigation, refetch, isEnabled],
  );
  return query;
}
