export { TourScreen as default } from '@/features/tours/presentation/tour-screen';
