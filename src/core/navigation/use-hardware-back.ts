import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `onBack` is defined, Android's back button calls it and does not leave the screen. The iOS
 * back swipe, which cannot call it, is disabled.
 */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const hasHandler = onBack !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );

  useEffect(() => {
    if (!hasHandler) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, hasHandler]);
}
