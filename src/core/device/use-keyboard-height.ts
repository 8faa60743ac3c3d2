import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useDisplayMetrics } from './display-metrics';

/** The distance from the top of the keyboard to the bottom of the window, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  const { insets } = useDisplayMetrics();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const isIos = Platform.OS === 'ios';
    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', ({ endCoordinates }) =>
        setHeight(endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android's height leaves out the navigation bar, under which the window extends.
  return height > 0 && Platform.OS === 'android' ? height + insets.bottom : height;
}
