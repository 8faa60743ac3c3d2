import { WEEKDAYS } from '@ochava/contract';
import { Repeat } from 'lucide-react';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { RemovableChip } from '../components/badges.tsx';
import { FieldGroup, TextField, TimeField } from '../components/fields.tsx';
import { useFormatters } from '../i18n/use-formatters.ts';
import type { AlertFormValues } from './alert-form-values.ts';

export function ScheduleFields(): ReactElement {
  const { t } = useFormatters();
  const { control, register, setValue } = useFormContext<AlertFormValues>();
  const [isRecurring, activePeriods] = useWatch({
    control,
    name: ['isRecurring', 'activePeriods'],
  });
  const weekdayNames = t('units.weekdays', { returnObjects: true });
  return (
    <>
      <div className="columns">
        <TimeField name="start" label={t('alerts.start')} hint={t('common.emptyMeansNow')} />
        <TimeField name="end" label={t('alerts.end')} hint={t('alerts.endHint')} />
      </div>
      <div className="row">
        <label className="chip">
          <input type="checkbox" {...register('isRecurring')} /> <Repeat /> {t('alerts.repeat')}
        </label>
        {activePeriods.length > 0 && (
          <RemovableChip
            name={t('alerts.periodCount', { count: activePeriods.length })}
            onRemove={() => setValue('activePeriods', [], { shouldDirty: true })}
          />
        )}
      </div>
      {isRecurring && (
        <>
          <FieldGroup names={['recurrence.weekdays']} label={t('alerts.weekdays')}>
            <div className="row">
              {WEEKDAYS.map((weekday, index) => (
                <label key={weekday} className="chip">
                  <input
                    type="checkbox"
                    value={weekday}
                    aria-label={weekdayNames[index]}
                    {...register('recurrence.weekdays')}
                  />
                  {weekdayNames[index]?.slice(0, 3)}
                </label>
              ))}
            </div>
          </FieldGroup>
          <div className="columns">
            <TextField name="recurrence.startTime" type="time" label={t('alerts.startTime')} />
            <TextField name="recurrence.endTime" type="time" label={t('alerts.endTime')} />
          </div>
        </>
      )}
    </>
  );
}
