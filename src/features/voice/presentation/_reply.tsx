import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { ArrivalRow } from '@/core/components/arrival-row';
import { Banner } from '@/core/components/banner';
import { ListGroup } from '@/core/components/list-group';
import { Panel } from '@/core/components/panel';
import { useIsLargeText } from '@/core/device/display-metrics';

import { getReplyCaption, type VoiceReply } from '../data/replies/voice-reply';
import { useVoiceDialogue } from '../data/voice-dialogue';
import { ReplyRowView } from './_reply-row';
import { useOpenReplyScreen } from './use-open-reply-screen';

export function Reply({ reply }: { readonly reply: VoiceReply }): ReactNode {
  const isLargeText = useIsLargeText();
  const { submitAction } = useVoiceDialogue();
  const openReplyScreen = useOpenReplyScreen();
  const { rows = [], arrivalGroups = [], question, outdatedNotice, href } = reply;
  const options = question?.options ?? [];
  const hasRows = rows.length + arrivalGroups.length + options.length > 0;
  const caption = getReplyCaption(reply);

  return (
    <>
      {outdatedNotice && <Banner tone="neutral" icon={CloudOff} {...outdatedNotice} />}
      {caption !== undefined &&
        (hasRows || question ? (
          <AppText variant={isLargeText ? 'caption' : 'body'} color="textSecondary">
            {caption}
          </AppText>
        ) : (
          <Panel>
            <AppText weight="medium">{caption}</AppText>
          </Panel>
        ))}
      {question && (
        <AppText
          role="heading"
          variant={isLargeText ? 'headline' : 'title'}
          weight="bold"
          color="primary"
        >
          {question.prompt}
        </AppText>
      )}
      {hasRows && (
        <ListGroup>
          {href &&
            arrivalGroups.map((group) => (
              <ArrivalRow key={group.key} group={group} onPress={() => openReplyScreen(href)} />
            ))}
          {rows.map((row, rowIndex) => (
            <ReplyRowView
              key={rowIndex}
              row={row}
              onPress={href ? () => openReplyScreen(href) : undefined}
            />
          ))}
          {options.map((option, optionIndex) => (
            <ReplyRowView
              key={optionIndex}
              row={option}
              onPress={() => submitAction(option.title, option.action)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
