import Download from 'lucide-react-native/icons/download';
import EarOff from 'lucide-react-native/icons/ear-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppCore } from '@/core/app-core';
import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { SkeletonBlock } from '@/core/components/loading-state';
import { Panel } from '@/core/components/panel';
import { useIsLargeText } from '@/core/device/display-metrics';
import { capitalizeText } from '@/core/i18n/time-formatters';
import { SPACING } from '@/core/theme/tokens';

import {
  type DialogueState,
  type ListeningProblem,
  useVoiceDialogue,
} from '../data/voice-dialogue';
import { Reply } from './_reply';

const PROBLEM_STYLES = {
  noSpeech: { icon: EarOff, tone: 'neutral' },
  denied: { icon: MicOff, tone: 'warning' },
  failed: { icon: MicOff, tone: 'warning' },
  downloading: { icon: Download, tone: 'neutral' },
} as const;

function ProblemBanner({ problem }: { readonly problem: ListeningProblem }): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useAppCore();
  const settingsAction = { actionTitle: t('common.openSettings'), onPress: openSystemSettings };
  return (
    <Banner
      {...PROBLEM_STYLES[problem]}
      {...(problem === 'denied' && settingsAction)}
      title={t(`voice.problems.${problem}.title`)}
      message={t(`voice.problems.${problem}.message`)}
    />
  );
}

function getStatusName({
  status,
  transcript,
  isTyping,
}: DialogueState): 'listening' | 'typed' | 'spoken' | 'typing' | 'ready' {
  if (status === 'listening') return 'listening';
  if (transcript !== '') return isTyping ? 'typed' : 'spoken';
  return isTyping ? 'typing' : 'ready';
}

/**
 * Renders the transcript, in a smaller style with large text so that the reply or the error fits.
 */
function Transcript({ state }: { readonly state: DialogueState }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { status, transcript, reply, problem } = state;
  if (isLargeText && problem) return null;

  const isListening = status === 'listening';
  const isStatusVisible = !isLargeText || !reply || isListening;
  const largeTextVariant = reply ? 'caption' : 'headline';
  return (
    <View style={styles.transcript}>
      {isStatusVisible && (
        <AppText variant="secondary" color={isListening ? 'primary' : 'textSecondary'}>
          {t(`voice.status.${getStatusName(state)}`)}
        </AppText>
      )}
      <AppText variant={isLargeText ? largeTextVariant : 'instruction'} weight="bold">
        {capitalizeText(transcript) || t('voice.prompt')}
      </AppText>
      {transcript === '' && !problem && !isLargeText && (
        <AppText color="textSecondary">{t('voice.promptExample')}</AppText>
      )}
    </View>
  );
}

export function Conversation(): ReactNode {
  const { t } = useTranslation();
  const state = useStore(useVoiceDialogue().store);
  const { status, reply, problem } = state;

  return (
    <>
      <Transcript state={state} />
      {status === 'working' && (
        <Panel
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          style={styles.skeleton}
        >
          <SkeletonBlock width="60%" height={18} />
          <SkeletonBlock width="35%" height={14} />
        </Panel>
      )}
      {problem && <ProblemBanner problem={problem} />}
      {reply && <Reply reply={reply} />}
    </>
  );
}

const styles = StyleSheet.create({
  transcript: { gap: SPACING.xs, marginBottom: SPACING.xs },
  skeleton: { gap: SPACING.sm },
});
