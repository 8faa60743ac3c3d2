export { NewsItemScreen as default } from '@/features/news/presentation/news-item-screen';
