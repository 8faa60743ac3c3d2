import Mic from 'lucide-react-native/icons/mic';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '../device/display-metrics';
import { useTheme } from '../theme/theme';
import { ICON_SIZES } from '../theme/tokens';
import { IconButton } from './icon-button';
import { InputBox, type InputBoxProps } from './input-box';
import { useVoiceSearch } from './voice-search';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Omit<
  InputBoxProps,
  'leading' | 'trailing' | 'hasError' | 'isRound'
> {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

/**
 * A search input whose placeholder defaults to `label`. It shows a microphone button while empty
 * and a clear button otherwise.
 */
export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const {
    label,
    placeholder = isLargeText ? t('common.search') : label,
    value,
    onChangeText,
  } = inputProps;
  const { partialTranscript, toggleListening } = useVoiceSearch((query) =>
    onChangeText(query.slice(0, MAX_QUERY_LENGTH)),
  );
  const isListening = partialTranscript !== null;

  const button =
    value === '' || isListening ? (
      <IconButton
        icon={Mic}
        variant={isListening ? 'primary' : 'muted'}
        label={t('voice.search.label')}
        // The hint is empty, because the microphone would record the screen reader speaking it.
        hint=""
        onPress={toggleListening}
      />
    ) : (
      <IconButton
        icon={X}
        variant="muted"
        label={t('common.clearSearch')}
        onPress={() => onChangeText('')}
      />
    );

  return (
    <InputBox
      isRound
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={!isLargeText && <Search size={ICON_SIZES.small} color={colors.textSecondary} />}
      trailing={button}
      {...inputProps}
      placeholder={isListening ? partialTranscript || t('voice.status.listening') : placeholder}
    />
  );
}
