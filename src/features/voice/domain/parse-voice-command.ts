import type { Language } from '@ochava/contract';

import { COMMAND_RULES } from './command-rules';
import { createSentence, type Sentence } from './sentence';
import { isStateChanging, type VoiceCommand } from './voice-command';

function isNegated({ text, intents }: Sentence): boolean {
  const { negation, falseNegation, implicitCancel } = intents;
  return negation.isFoundIn(implicitCancel.removeFrom(falseNegation.removeFrom(text)));
}

function parseSentence(sentence: Sentence): VoiceCommand {
  for (const matchRule of COMMAND_RULES) {
    const command = matchRule(sentence);
    if (!command) continue;
    if (!isStateChanging(command)) return command;
    if (isNegated(sentence)) return { kind: 'no' };
    return sentence.hasIntent('howTo') ? { kind: 'help' } : command;
  }
  return { kind: 'unknown' };
}

function countValues(command: VoiceCommand): number {
  return Object.values(command).filter((value) => value !== null).length;
}

/**
 * The first transcript that is understood decides the kind of command. A later one replaces it only
 * if it has the same kind and more values.
 *
 * @param transcripts - The recognizer's alternatives, most likely first.
 */
export function parseVoiceCommand(
  transcripts: readonly string[],
  language: Language,
): VoiceCommand {
  return transcripts
    .map((transcript) => parseSentence(createSentence(transcript, language)))
    .reduce(
      (best, command) => {
        const isMoreComplete =
          command.kind === best.kind && countValues(command) > countValues(best);
        return best.kind === 'unknown' || isMoreComplete ? command : best;
      },
      { kind: 'unknown' },
    );
}
