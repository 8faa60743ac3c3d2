export { StopArrivalsScreen as default } from '@/features/arrivals/presentation/stop-arrivals';
