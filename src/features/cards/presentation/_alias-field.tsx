import type { ReactNode } from 'react';

import { TextField } from '@/core/components/text-field';
import { useFormatters } from '@/core/i18n/use-formatters';

import { MAX_ALIAS_LENGTH } from '../domain/card';

interface AliasFieldProps {
  readonly value: string;
  readonly isInvalid: boolean;
  readonly onChangeText: (alias: string) => void;
  readonly onSubmitEditing: () => void;
}

export function AliasField({ isInvalid, ...fieldProps }: AliasFieldProps): ReactNode {
  const { t } = useFormatters();
  return (
    <TextField
      label={t('cards.form.alias')}
      helperText={t('cards.form.aliasHelp')}
      error={isInvalid ? t('cards.errors.longAlias', { count: MAX_ALIAS_LENGTH }) : undefined}
      autoComplete="off"
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
