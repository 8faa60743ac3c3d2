export { ScanCardScreen as default } from '@/features/cards/presentation/card-number-screen';
