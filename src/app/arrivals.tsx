export { StopPickerScreen as default } from '@/features/arrivals/presentation/stop-picker';
