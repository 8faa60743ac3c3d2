export { GuidanceScreen as default } from '@/features/guidance/presentation/guidance-screen';
