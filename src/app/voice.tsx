export { VoiceScreen as default } from '@/features/voice/presentation/voice-screen';
