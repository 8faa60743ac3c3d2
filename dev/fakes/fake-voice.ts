import type { Voice } from '@/core/device/voice';

import { FakeSpeechOutput } from './fake-speech-output';

export class FakeVoice extends FakeSpeechOutput implements Voice {}
