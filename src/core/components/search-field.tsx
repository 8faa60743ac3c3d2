import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../theme/theme';
import { ICON_SIZES } from '../theme/tokens';
import { IconButton } from './icon-button';
import { InputBox, type InputBoxProps } from './input-box';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Omit<
  InputBoxProps,
  'leading' | 'trailing' | 'hasError' | 'isRound'
> {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

/** `label` is also the placeholder. */
export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { label, value, onChangeText } = inputProps;
  return (
    <InputBox
      isRound
      placeholder={label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Search size={ICON_SIZES.small} color={colors.textSecondary} />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            variant="muted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
