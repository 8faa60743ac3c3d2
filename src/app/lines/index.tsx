export { LineListScreen as default } from '@/features/lines/presentation/line-list';
