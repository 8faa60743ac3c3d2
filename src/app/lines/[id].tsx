export { LineDetailScreen as default } from '@/features/lines/presentation/line-detail';
