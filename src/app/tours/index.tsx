export { ToursScreen as default } from '@/features/tours/presentation/tours-screen';
