import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

interface RefetchableQuery {
  isUninitialized: boolean;
  refetch: () => unknown;
}

/** Refetches query when the user returns to the screen. */
export function useRefetchOnFocus({
  isUninitialized,
  refetch,
}: RefetchableQuery): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      isUninitialized
        ? undefined
        : navigation.addListener('focus', () => refetch()),
    [navigation, isUninitialized, refetch],
  );
}
