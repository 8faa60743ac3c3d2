import { useRouter } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useAppCore } from '@/core/app-core';
import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { useFormatters } from '@/core/i18n/use-formatters';
import { describeReminder } from '@/features/reminders/data/reminder-messages';
import { useReminderService } from '@/features/reminders/data/reminder-service';
import { getReminderUrl } from '@/features/reminders/data/reminder-url';
import type { Reminder } from '@/features/reminders/domain/reminder';

interface ReminderRowProps {
  readonly reminder: Reminder;
  readonly now: Date;
}

export function ReminderRow({ reminder, now }: ReminderRowProps): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const router = useRouter();
  const { showToast } = useAppCore();
  const { deleteReminder } = useReminderService();
  const { title, body } = describeReminder(formatters, reminder, now);
  return (
    <ListRow
      icon={Footprints}
      tone="accent"
      title={title}
      subtitle={body}
      hint={t('reminders.openHint')}
      onPress={() => router.navigate(getReminderUrl(reminder.id))}
      action={
        <IconButton
          icon={Trash}
          variant="muted"
          label={t('reminders.delete', { title })}
          onPress={() => void deleteReminder(reminder.id).then(showToast)}
        />
      }
    />
  );
}
