import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';

import { ListGroup } from '@/core/components/list-group';
import { ListRow } from '@/core/components/list-row';
import { SwitchRow } from '@/core/components/switch-row';
import { useFormatters } from '@/core/i18n/use-formatters';

interface MainCardFieldProps {
  /** True if the card was the main card when the form opened. */
  readonly wasMain: boolean;
  readonly isMain: boolean;
  readonly onChange: (isMain: boolean) => void;
}

/** One card is always the main card, so that card has an explanation in place of the switch. */
export function MainCardField({ wasMain, isMain, onChange }: MainCardFieldProps): ReactNode {
  const { t } = useFormatters();
  const helpText = t('cards.edit.mainCardHelp');
  return (
    <ListGroup>
      {wasMain ? (
        <ListRow
          icon={House}
          title={t('cards.edit.isMainCard')}
          subtitle={`${helpText}. ${t('cards.edit.changeMainCard')}`}
        />
      ) : (
        <SwitchRow
          icon={House}
          title={t('cards.edit.mainCard')}
          subtitle={helpText}
          value={isMain}
          onChange={onChange}
        />
      )}
    </ListGroup>
  );
}
