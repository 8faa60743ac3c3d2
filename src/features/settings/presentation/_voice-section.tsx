import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';

import { useAppCore } from '@/core/app-core';
import { Button } from '@/core/components/button';
import { ListGroup } from '@/core/components/list-group';
import { SectionHeading } from '@/core/components/section-heading';
import { SwitchRow } from '@/core/components/switch-row';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPEECH_RATES } from '@/core/settings/settings';
import { useAnnounceText } from '@/core/speech/use-announce-text';
import { SPACING } from '@/core/theme/tokens';

import { StepperRow } from './_stepper-row';
import { useSetting } from './use-setting';

export function VoiceSection(): ReactNode {
  const { t } = useFormatters();
  const { voice } = useAppCore();
  const announceText = useAnnounceText();
  const voiceOn = useSetting('voiceOn');
  const announceEveryStop = useSetting('announceEveryStop');
  const speechRate = useSetting('speechRate');

  function setVoiceOn(isOn: boolean): void {
    voiceOn.onChange(isOn);
    if (!isOn) void voice.stopSpeaking();
  }

  function playSample(): void {
    void voice.stopSpeaking('reply');
    announceText(t('settings.voice.sample'));
  }

  return (
    <>
      <SectionHeading title={t('settings.voice.heading')} />
      <ListGroup>
        <SwitchRow
          icon={Volume2}
          title={t('settings.voice.enabled')}
          subtitle={t('settings.voice.enabledDescription')}
          value={voiceOn.value}
          onChange={setVoiceOn}
        />
        <SwitchRow
          icon={MapPin}
          title={t('settings.voice.everyStop')}
          subtitle={t('settings.voice.everyStopDescription')}
          {...announceEveryStop}
        />
        <StepperRow
          icon={Gauge}
          title={t('settings.voice.rate')}
          options={SPEECH_RATES}
          formatValue={(rate) => t('settings.voice.rateValue', { percent: Math.round(rate * 100) })}
          decrementLabel={t('settings.voice.slower')}
          incrementLabel={t('settings.voice.faster')}
          {...speechRate}
        />
        <Button
          title={t('settings.voice.playSample')}
          hint={t('settings.voice.playSampleHint')}
          icon={Play}
          variant="tinted"
          size="small"
          disabled={!voiceOn.value}
          onPress={playSample}
          style={{ marginVertical: SPACING.md }}
        />
      </ListGroup>
    </>
  );
}
