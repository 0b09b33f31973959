import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Reads a query again whenever its screen comes back into view. */
export function useRefetchOnFocus(query) {
  const navigation = useNavigation();
  const { refetch, isEnabled } = query;
  useEffect(
    () => navigation.addListener('focus', () => isEnabled && refetch({ cancelRefetch: false })),
    [navigation, refetch, isEnabled],
  );
  return query;
}
