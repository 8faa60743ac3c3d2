import Cloud from 'lucide-react-native/icons/cloud';
import Download from 'lucide-react-native/icons/download';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/core/components/app-text';
import { ListGroup } from '@/core/components/list-group';
import { ListRow } from '@/core/components/list-row';
import { useIsLargeText } from '@/core/device/display-metrics';

import { useVoiceDialogue } from '../data/voice-dialogue';

const CHOICES = [
  { choice: 'download', icon: Download, tone: 'primary' },
  { choice: 'online', icon: Cloud, tone: 'accent' },
  { choice: 'keyboard', icon: Keyboard, tone: 'neutral' },
] as const;

export function RecognitionChoice(): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { store, chooseRecognition } = useVoiceDialogue();
  const canDownload = useStore(store, (state) => state.canDownloadModel);
  const choices = CHOICES.filter(({ choice }) => canDownload || choice !== 'download');

  return (
    <>
      <AppText role="heading" variant={isLargeText ? 'headline' : 'instruction'} weight="bold">
        {t('voice.choice.title')}
      </AppText>
      <AppText variant={isLargeText ? 'caption' : 'body'} color="textSecondary">
        {t('voice.choice.message')}
      </AppText>
      <ListGroup>
        {choices.map(({ choice, ...iconProps }) => (
          <ListRow
            key={choice}
            {...iconProps}
            title={t(`voice.choice.${choice}.title`)}
            subtitle={t(`voice.choice.${choice}.subtitle`)}
            onPress={() => chooseRecognition(choice)}
          />
        ))}
      </ListGroup>
    </>
  );
}
