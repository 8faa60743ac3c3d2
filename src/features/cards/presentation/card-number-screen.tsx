import { CARD_NUMBER_LENGTH } from '@ochava/contract';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { Screen } from '@/core/components/screen';
import { TextField } from '@/core/components/text-field';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useGoBack } from '@/core/navigation/use-go-back';

import { useCardStore } from '../data/card-store';
import { getCardGradient } from '../domain/card-gradient';
import { findUnusedColorIndex } from '../domain/card-rules';
import { AliasField } from './_alias-field';
import { CardPreview } from './_card-preview';
import { Scanner } from './scanner/scanner';
import { type NewCardFormState, useNewCardForm } from './use-new-card-form';

interface CardNumberFormProps {
  readonly form: NewCardFormState;
  readonly onScan: () => void;
}

function CardNumberForm({ form, onScan }: CardNumberFormProps): ReactNode {
  const { t } = useFormatters();
  const cardStore = useCardStore();
  const isLargeText = useIsLargeText();
  const [colorIndex] = useState(() => findUnusedColorIndex(cardStore.getState().cards));
  const { field: aliasField, fieldState: aliasState } = form.alias;

  return (
    <Screen
      title={t('cards.addCard')}
      footer={
        <Button
          title={t('cards.form.save')}
          isBusy={form.isBusy}
          onPress={() => form.submitForm()}
        />
      }
    >
      <CardPreview
        name={aliasField.value.trim() || t('cards.form.newCard')}
        digits={form.number.replace(/\D/g, '').padEnd(CARD_NUMBER_LENGTH, '•')}
        gradient={getCardGradient({ status: 'unchecked', colorIndex })}
      />
      <TextField
        label={t('cards.form.number')}
        helperText={t(form.isNumberScanned ? 'cards.form.scannedHelp' : 'cards.form.numberHelp')}
        error={form.numberError ? t(`cards.errors.${form.numberError}`) : undefined}
        value={form.number}
        onChangeText={form.setTypedNumber}
        onBlur={form.regroupNumber}
        onSubmitEditing={() => form.submitForm()}
        autoFocus={form.number === ''}
        autoComplete="off"
        inputMode="numeric"
        multiline={isLargeText}
        submitBehavior="blurAndSubmit"
        trailing={
          <IconButton
            icon={ScanLine}
            variant="muted"
            label={t('cards.methods.scan.title')}
            onPress={onScan}
          />
        }
      />
      {form.numberError === 'not-found' && (
        <Button
          title={t('cards.form.saveAnyway')}
          variant="tinted"
          size="small"
          onPress={() => form.submitForm({ isUnknownCardAllowed: true })}
        />
      )}
      <AliasField
        value={aliasField.value}
        isInvalid={aliasState.invalid}
        onChangeText={aliasField.onChange}
        onSubmitEditing={() => form.submitForm()}
      />
    </Screen>
  );
}

/** The form and the scanner share one route, so that a scanned number never passes through a URL. */
export function CardNumberScreen({
  isScanFirst = false,
}: {
  readonly isScanFirst?: boolean;
}): ReactNode {
  const form = useNewCardForm();
  const goBack = useGoBack();
  const [step, setStep] = useState<'first-scan' | 'form' | 'scan'>(
    isScanFirst ? 'first-scan' : 'form',
  );
  const showForm = (): void => setStep('form');

  function handleNumberConfirmed(number: string): void {
    form.setScannedNumber(number);
    showForm();
  }

  if (step === 'form') return <CardNumberForm form={form} onScan={() => setStep('scan')} />;
  return (
    <Scanner
      onNumberConfirmed={handleNumberConfirmed}
      onTypeNumber={showForm}
      onClose={step === 'first-scan' ? goBack : showForm}
    />
  );
}

export function ScanCardScreen(): ReactNode {
  return <CardNumberScreen isScanFirst />;
}
