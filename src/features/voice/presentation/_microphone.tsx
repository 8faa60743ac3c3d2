import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Touchable } from '@/core/components/touchable';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

import { useVoiceDialogue } from '../data/voice-dialogue';

const MAX_RING_SIZE = 236;
const MIN_AREA_HEIGHT = 124;
const BUTTON_TO_RING_RATIO = 0.56;
const ICON_TO_BUTTON_RATIO = 0.42;
const MIN_BUTTON_SIZE = 72;
const PULSE_DURATION_MS = 900;
const PULSE_SCALE = 0.9;

interface RingProps {
  readonly size: number;
  readonly isPulsing: boolean;
}

function Ring({ size, isPulsing }: RingProps): ReactNode {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  useEffect(() => {
    const shrinkAnimation = withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS });
    scale.set(isPulsing ? withRepeat(shrinkAnimation, -1, true) : 1);
  }, [scale, isPulsing]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const ringStyle = {
    width: size,
    height: size,
    backgroundColor: colors.primary,
    opacity: isPulsing ? 0.24 : 0.09,
  };

  return <Animated.View style={[styles.circle, ringStyle, pulseStyle]} />;
}

/**
 * Fills the height that the conversation leaves. It has no hint, and listening changes neither
 * its label nor its state, because a screen reader would read them into the microphone.
 */
export function Microphone(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { store, startListening, stopListening } = useVoiceDialogue();
  const { status, isTyping } = useStore(store);
  const [areaHeight, setAreaHeight] = useState(MIN_AREA_HEIGHT);

  const isListening = status === 'listening';
  const ringSize = Math.min(MAX_RING_SIZE, areaHeight - SPACING.xl);
  const buttonSize = Math.max(MIN_BUTTON_SIZE, ringSize * BUTTON_TO_RING_RATIO);
  const Icon = isTyping ? MicOff : Mic;
  const backgroundColor = isTyping ? colors.surface : colors.primary;
  const contentColor = isTyping ? colors.textSecondary : colors.onPrimary;

  return (
    <View
      onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}
      style={[styles.area, !isTyping && { minHeight: MIN_AREA_HEIGHT }]}
    >
      {buttonSize <= ringSize && (
        <View style={[styles.circle, styles.rings, { width: ringSize, height: ringSize }]}>
          {!isTyping && <Ring size={ringSize} isPulsing={isListening} />}
          {!isTyping && <Ring size={(ringSize + buttonSize) / 2} isPulsing={isListening} />}
          <Touchable
            label={t('voice.microphone')}
            hint=""
            actionTitle={t('voice.microphone')}
            pressGroup="microphone"
            onPress={isListening ? stopListening : startListening}
            style={[styles.circle, { width: buttonSize, height: buttonSize, backgroundColor }]}
          >
            {status === 'working' ? (
              <ActivityIndicator aria-hidden size="large" color={contentColor} />
            ) : (
              <Icon size={buttonSize * ICON_TO_BUTTON_RATIO} color={contentColor} />
            )}
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center' },
  rings: { bottom: SPACING.lg },
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
