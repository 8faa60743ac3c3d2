import type { SpeechOutput } from './speech-output';

export type Voice = SpeechOutput;
