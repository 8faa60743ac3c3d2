import { ArrowDown, ArrowUp, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError, TextAreaField, TextField } from '../components/fields.tsx';
import { TranslatedFields } from '../components/translated-fields.tsx';

interface TourPointFieldsProps {
  readonly index: number;
  readonly pointCount: number;
  readonly name: string;
  readonly onMove: (newIndex: number) => void;
  readonly onRemove: () => void;
}

export function TourPointFields(props: TourPointFieldsProps): ReactElement {
  const { index, pointCount, name, onMove, onRemove } = props;
  const { t } = useTranslation();
  const actions = [
    { key: 'moveUp', Icon: ArrowUp, isDisabled: index === 0, onClick: () => onMove(index - 1) },
    {
      key: 'moveDown',
      Icon: ArrowDown,
      isDisabled: index === pointCount - 1,
      onClick: () => onMove(index + 1),
    },
    { key: 'remove', Icon: Trash2, isDisabled: false, onClick: onRemove },
  ] as const;
  return (
    <li className="card tour-point">
      <details>
        <summary>
          <strong>
            {index + 1}. {name || t('map.point')}
          </strong>
        </summary>
        <div className="stack">
          <TranslatedFields>
            {({ getPath, getLabel, lang }) => (
              <>
                <TextField
                  name={`places.${index}.${getPath('name')}`}
                  label={getLabel(t('tours.pointName'))}
                  lang={lang}
                />
                <TextAreaField
                  name={`places.${index}.${getPath('text')}`}
                  label={getLabel(t('tours.pointText'))}
                  lang={lang}
                />
              </>
            )}
          </TranslatedFields>
        </div>
      </details>
      <div className="tour-point-actions">
        {actions.map(({ key, Icon, isDisabled, onClick }) => (
          <button
            key={key}
            type="button"
            className="icon-button"
            aria-label={t(`tours.${key}`, { position: index + 1 })}
            disabled={isDisabled}
            onClick={onClick}
          >
            <Icon />
          </button>
        ))}
      </div>
      <FieldError
        names={['points', 'pointNames', 'pointTexts'].map((field) => `${field}.${index}`)}
      />
    </li>
  );
}
