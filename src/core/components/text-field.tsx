import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { FormError } from './form-error';
import { InputBox, type InputBoxProps } from './input-box';

interface TextFieldProps extends Omit<InputBoxProps, 'hasError' | 'isRound'> {
  readonly error?: string;
  /** Text shown under the field while it has no error. */
  readonly helperText?: string;
}

export function TextField({ error, helperText, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="secondary" weight="semibold">
        {inputProps.label}
      </AppText>
      <InputBox hasError={error !== undefined} {...inputProps} />
      {error !== undefined && <FormError message={error} />}
      {error === undefined && helperText !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {helperText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
