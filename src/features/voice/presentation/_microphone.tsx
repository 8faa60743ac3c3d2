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
const MIN_BUTTON_SIZE = 76;
const PULSE_DURATION_MS = 900;
const PULSE_SCALE = 0.9;

function PulsingRing({ size }: { readonly size: number }): ReactNode {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View
      style={[
        styles.ring,
        { width: size, height: size, backgroundColor: colors.primary },
        pulseStyle,
      ]}
    />
  );
}

/**
 * Fills the height that the conversation leaves. Its label and state never change, because a screen
 * reader would read the change into the microphone.
 */
export function Microphone(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { store, startListening, stopListening } = useVoiceDialogue();
  const { status, isTyping } = useStore(store);
  const [areaHeight, setAreaHeight] = useState(MIN_AREA_HEIGHT);

  const isListening = status === 'listening';
  const ringSize = Math.min(MAX_RING_SIZE, areaHeight - SPACING.sm);
  const buttonSize = Math.max(MIN_BUTTON_SIZE, ringSize * BUTTON_TO_RING_RATIO);
  const Icon = isTyping ? MicOff : Mic;
  const backgroundColor = isTyping ? colors.surface : colors.primary;
  const contentColor = isTyping ? colors.textSecondary : colors.onPrimary;

  return (
    <View
      onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}
      style={[styles.area, !isTyping && { minHeight: MIN_AREA_HEIGHT }]}
    >
      {isListening && <PulsingRing size={ringSize} />}
      {isListening && <PulsingRing size={(ringSize + buttonSize) / 2} />}
      {buttonSize <= ringSize && (
        <Touchable
          label={t('voice.microphone')}
          hint={t('voice.microphoneHint')}
          onPress={isListening ? stopListening : startListening}
          style={[styles.button, { width: buttonSize, height: buttonSize, backgroundColor }]}
        >
          {status === 'working' ? (
            <ActivityIndicator aria-hidden size="large" color={contentColor} />
          ) : (
            <Icon size={buttonSize * 0.42} color={contentColor} />
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: RADII.round, opacity: 0.14 },
  button: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
