import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { useAppCore } from '@/core/app-core';
import { ListGroup } from '@/core/components/list-group';
import { ListRow } from '@/core/components/list-row';
import { Panel } from '@/core/components/panel';
import { Screen } from '@/core/components/screen';
import { SectionHeading } from '@/core/components/section-heading';
import { SegmentedControl } from '@/core/components/segmented-control';
import { SwitchRow } from '@/core/components/switch-row';
import { useFormatters } from '@/core/i18n/use-formatters';
import { settingsSchema } from '@/core/settings/settings';

import { AlarmSection } from './_alarm-section';
import { OfflineSection } from './_offline-section';
import { VoiceSection } from './_voice-section';
import { useSetting } from './use-setting';

function SettingsFields(): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const accessibilityHints = useSetting('accessibilityHints');
  const language = useSetting('language');
  const theme = useSetting('theme');
  const languageOptions = settingsSchema.shape.language.options.map((value) => ({
    value,
    title: t(`settings.language.${value}`),
  }));
  const themeOptions = settingsSchema.shape.theme.options.map((value) => ({
    value,
    title: t(`settings.theme.${value}`),
  }));

  return (
    <>
      <VoiceSection />
      <AlarmSection />
      <OfflineSection />

      <SectionHeading title={t('settings.accessibility.heading')} />
      <ListGroup>
        <SwitchRow
          icon={Accessibility}
          title={t('settings.accessibility.hints')}
          subtitle={t('settings.accessibility.hintsDescription')}
          {...accessibilityHints}
        />
      </ListGroup>

      <SectionHeading title={t('settings.language.heading')} />
      <Panel>
        <SegmentedControl
          label={t('settings.language.heading')}
          options={languageOptions}
          {...language}
        />
      </Panel>

      <SectionHeading title={t('settings.theme.heading')} />
      <Panel>
        <SegmentedControl label={t('settings.theme.heading')} options={themeOptions} {...theme} />
      </Panel>

      <ListGroup>
        <ListRow
          icon={Info}
          tone="accent"
          title={t('settings.about.link')}
          subtitle={t('settings.about.linkDescription')}
          onPress={() => router.navigate('/about')}
        />
      </ListGroup>
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useFormatters();
  const settings = useStore(useAppCore().settingsStore);
  const form = useForm({ resolver: zodResolver(settingsSchema), values: settings });

  return (
    <Screen title={t('settings.title')}>
      <FormProvider {...form}>
        <SettingsFields />
      </FormProvider>
    </Screen>
  );
}
