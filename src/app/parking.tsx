export { ParkingScreen as default } from '@/features/parking/presentation/parking-screen';
