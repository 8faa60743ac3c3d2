import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/core/components/icon-button';
import { InputBox } from '@/core/components/input-box';
import { useIsLargeText } from '@/core/device/display-metrics';

import { useVoiceDialogue } from '../data/voice-dialogue';
import { TRANSCRIPT_MAX_LENGTH } from '../domain/sentence';

export function CommandField(): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { submitText } = useVoiceDialogue();
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';

  function submitCommand(): void {
    if (isEmpty) return;
    submitText(text.trim());
    setText('');
  }

  return (
    <InputBox
      autoFocus
      isRound
      label={t('voice.commandField')}
      placeholder={t(isLargeText ? 'voice.shortCommandField' : 'voice.commandField')}
      value={text}
      maxLength={TRANSCRIPT_MAX_LENGTH}
      enterKeyHint="send"
      submitBehavior="submit"
      onChangeText={setText}
      onSubmitEditing={submitCommand}
      trailing={
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('voice.send')}
          disabled={isEmpty}
          onPress={submitCommand}
        />
      }
    />
  );
}
