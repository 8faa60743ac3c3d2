export { AlertDetailScreen as default } from '@/features/alerts/presentation/alert-detail';
