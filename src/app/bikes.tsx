export { BikesScreen as default } from '@/features/bikes/presentation/bikes-screen';
