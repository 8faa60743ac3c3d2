import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/core/components/chip';
import { SPACING } from '@/core/theme/tokens';

import { useVoiceDialogue } from '../data/voice-dialogue';

export function Suggestions({ isCentered }: { readonly isCentered: boolean }): ReactNode {
  const { t } = useTranslation();
  const { store, submitText, chooseRecognition } = useVoiceDialogue();
  const isOnline = useStore(store, (state) => state.isOnline);

  return (
    <View style={[styles.chips, isCentered && styles.centered]}>
      {t('voice.suggestions', { returnObjects: true }).map((suggestion) => (
        <Chip key={suggestion} title={suggestion} onPress={() => submitText(suggestion)} />
      ))}
      {isOnline && (
        <Chip
          icon={CloudOff}
          title={t('voice.stopOnline')}
          onPress={() => chooseRecognition('keyboard')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  centered: { justifyContent: 'center' },
});
