import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Ban from 'lucide-react-native/icons/ban';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Hand from 'lucide-react-native/icons/hand';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import type { BoardingFact } from '../transit/boarding-messages';
import { Tag } from './tag';

const FACT_STYLES: Readonly<Record<BoardingFact['kind'], { icon: LucideIcon; tone: Tone }>> = {
  platform: { icon: Signpost, tone: 'neutral' },
  request: { icon: Hand, tone: 'warning' },
  accessible: { icon: Accessibility, tone: 'neutral' },
  unknown: { icon: CircleHelp, tone: 'warning' },
  inaccessible: { icon: Ban, tone: 'warning' },
};

export function BoardingTags({ facts }: { readonly facts: readonly BoardingFact[] }): ReactNode {
  if (facts.length === 0) return null;
  return (
    <View style={styles.tags}>
      {facts.map(({ kind, text }) => (
        <Tag key={text} {...FACT_STYLES[kind]} text={text} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
});
