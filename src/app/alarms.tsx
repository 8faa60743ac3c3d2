export { AlarmsScreen as default } from '@/features/alarms/presentation/alarms-screen';
