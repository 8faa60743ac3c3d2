import { useFocusEffect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import X from 'lucide-react-native/icons/x';
import { type ComponentRef, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { IconButton } from '@/core/components/icon-button';
import { ScreenTitle } from '@/core/components/screen-title';
import { useDisplayMetrics } from '@/core/device/display-metrics';
import { useGoBack } from '@/core/navigation/use-go-back';
import { SPACING } from '@/core/theme/tokens';

import { useVoiceDialogue } from '../data/voice-dialogue';
import { Backdrop } from './_backdrop';
import { CommandField } from './_command-field';
import { Conversation } from './_conversation';
import { Microphone } from './_microphone';
import { RecognitionChoice } from './_recognition-choice';
import { Suggestions } from './_suggestions';
import { useOpenReplyScreen } from './use-open-reply-screen';

/** Window height, divided by the font scale, below which the suggestions scroll with the conversation. */
const MIN_HEIGHT_FOR_FIXED_SUGGESTIONS = 720;
const MAX_ROW_COUNT_WITH_SUGGESTIONS = 3;

function useDialogueWhileFocused(): void {
  const { openDialogue, closeDialogue } = useVoiceDialogue();
  const openReplyScreen = useOpenReplyScreen();

  useFocusEffect(
    useCallback(() => {
      openDialogue(openReplyScreen);
      return closeDialogue;
    }, [openDialogue, closeDialogue, openReplyScreen]),
  );
}

function Header(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { store, startListening, startTyping } = useVoiceDialogue();
  const isTyping = useStore(store, (state) => state.isTyping);

  return (
    <View style={styles.header}>
      <IconButton icon={X} label={t('common.close')} onPress={goBack} />
      <ScreenTitle variant="headline">{t('voice.title')}</ScreenTitle>
      <IconButton
        icon={isTyping ? Mic : Keyboard}
        label={t(isTyping ? 'voice.useMicrophone' : 'voice.useKeyboard')}
        onPress={isTyping ? startListening : startTyping}
      />
    </View>
  );
}

export function VoiceScreen(): ReactNode {
  const { insets, height, fontScale } = useDisplayMetrics();
  const { status, isTyping, reply, problem } = useStore(useVoiceDialogue().store);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useDialogueWhileFocused();

  const isChoosing = status === 'choosing';
  const hasLongReply = (reply?.rows?.length ?? 0) > MAX_ROW_COUNT_WITH_SUGGESTIONS;
  const hasSuggestions = !isChoosing && !reply?.question && !hasLongReply;
  const areSuggestionsFixed = !isTyping && height / fontScale >= MIN_HEIGHT_FOR_FIXED_SUGGESTIONS;
  const bottomInset = Math.max(insets.bottom, SPACING.lg);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isChoosing, reply, problem]);

  return (
    <Backdrop>
      <StatusBar style="light" />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACING.sm - bottomInset}
        style={[styles.fill, { paddingTop: insets.top + SPACING.sm }]}
      >
        <Header />
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.conversation}
          contentContainerStyle={styles.conversationContent}
        >
          {isChoosing ? <RecognitionChoice /> : <Conversation />}
          {hasSuggestions && !areSuggestionsFixed && <Suggestions isCentered={false} />}
        </ScrollView>
        {!isChoosing && <Microphone />}
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          {hasSuggestions && areSuggestionsFixed && <Suggestions isCentered />}
          {isTyping && <CommandField />}
        </View>
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  conversation: { flexGrow: 0, marginBottom: SPACING.sm },
  conversationContent: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  footer: { paddingHorizontal: SPACING.lg },
});
