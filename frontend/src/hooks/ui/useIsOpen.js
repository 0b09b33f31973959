import { useNavigation, useRoute } from '@react-navigation/native';

/** Gives the function that tells slow work whether its screen is still there, in view or beneath another. */
export function useIsOpen() {
  const navigation = useNavigation();
  const route = useRoute();
  return () => navigation.getState().routes.some(({ key }) => key === route.key);
}
