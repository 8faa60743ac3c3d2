import { TAXI_NOTE_MAX_LENGTH } from '@ochava/contract';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { type Control, Controller } from 'react-hook-form';

import { TextField } from '@/core/components/text-field';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES } from '@/core/theme/tokens';

import type { TaxiForm } from '../../domain/taxi-form';

interface ContactFieldsProps {
  readonly control: Control<TaxiForm>;
  readonly onFocus: () => void;
}

export function ContactFields({ control, onFocus }: ContactFieldsProps): ReactNode {
  const { t } = useFormatters();
  const iconProps = { size: ICON_SIZES.small, color: useTheme().colors.textSecondary };
  const maxLength = TAXI_NOTE_MAX_LENGTH;

  return (
    <>
      <Controller
        control={control}
        name="phone"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t('taxi.phone')}
            leading={<Phone {...iconProps} />}
            placeholder={t('taxi.phonePlaceholder')}
            value={value}
            onChangeText={onChange}
            onFocus={onFocus}
            error={fieldState.invalid ? t('taxi.errors.invalidPhone') : undefined}
            inputMode="tel"
            autoComplete="tel"
            enterKeyHint="done"
          />
        )}
      />
      <Controller
        control={control}
        name="note"
        render={({ field: { value, onChange } }) => (
          <TextField
            label={t('taxi.note')}
            leading={<MessageSquare {...iconProps} />}
            placeholder={t('taxi.notePlaceholder')}
            value={value}
            onChangeText={onChange}
            onFocus={onFocus}
            maxLength={maxLength}
            helperText={
              value ? t('taxi.noteLength', { length: value.length, maxLength }) : undefined
            }
            enterKeyHint="done"
          />
        )}
      />
    </>
  );
}
