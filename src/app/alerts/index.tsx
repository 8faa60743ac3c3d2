export { AlertListScreen as default } from '@/features/alerts/presentation/alert-list';
