import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

interface RefetchableQuery {
  isUninitialized: boolean;
  refetch: () => unknown;
}

/** Refetches query when the user returns to the screen, but not when the screen first opens. */
export function useRefetchOnFocus({
  isUninitialized,
  refetch,
}: RefetchableQuery): void {
  const navigation = useNavigation();
  const hasBlurredRef = useRef(!navigation.isFocused());

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        hasBlurredRef.current = true;
      }),
    [navigation],
  );
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (hasBlurredRef.current && !isUninitialized) {
          refetch();
        }
      }),
    [navigation, isUninitialized, refetch],
  );
}
