export { ReminderRedirect as default } from '@/features/planning/presentation/reminder-redirect';
