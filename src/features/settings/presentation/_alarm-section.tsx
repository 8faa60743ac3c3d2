import BellRing from 'lucide-react-native/icons/bell-ring';
import Radar from 'lucide-react-native/icons/radar';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { ListGroup } from '@/core/components/list-group';
import { SectionHeading } from '@/core/components/section-heading';
import { SwitchRow } from '@/core/components/switch-row';
import { useFormatters } from '@/core/i18n/use-formatters';
import { ALARM_RADII_M } from '@/core/settings/settings';
import { SPACING } from '@/core/theme/tokens';
import { useAlarmService } from '@/features/alarms/data/alarm-service';
import { usePermissionNotice } from '@/features/alarms/data/use-permission-notice';

import { StepperRow } from './_stepper-row';
import { useSetting } from './use-setting';

export function AlarmSection(): ReactNode {
  const { t, formatDistance, formatSpokenDistance } = useFormatters();
  const { playTestAlarm } = useAlarmService();
  const permissionNotice = usePermissionNotice();
  const alarmRadiusM = useSetting('alarmRadiusM');
  const vibrate = useSetting('vibrate');

  return (
    <>
      <SectionHeading title={t('alarms.title')} />
      {permissionNotice && <Banner {...permissionNotice} />}
      <ListGroup>
        <StepperRow
          icon={Radar}
          title={t('settings.alarms.radius')}
          subtitle={t('settings.alarms.radiusDescription')}
          options={ALARM_RADII_M}
          formatValue={formatDistance}
          formatSpokenValue={formatSpokenDistance}
          decrementLabel={t('settings.alarms.closer')}
          incrementLabel={t('settings.alarms.farther')}
          {...alarmRadiusM}
        />
        <SwitchRow
          icon={Vibrate}
          title={t('settings.alarms.vibration')}
          subtitle={t('settings.alarms.vibrationDescription')}
          {...vibrate}
        />
        <Button
          title={t('settings.alarms.test')}
          hint={t('settings.alarms.testHint')}
          icon={BellRing}
          variant="tinted"
          size="small"
          onPress={() => void playTestAlarm()}
          style={{ marginVertical: SPACING.md }}
        />
      </ListGroup>
    </>
  );
}
