import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls onBackPress instead of the default action of Android's back button, unless undefined. */
export function useAndroidBackPress(
  onBackPress: (() => void) | undefined,
): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || onBackPress === undefined) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBackPress]);
}
