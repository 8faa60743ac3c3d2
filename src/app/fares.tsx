export { FaresScreen as default } from '@/features/fares/presentation/fares-screen';
