export { TaxiScreen as default } from '@/features/taxi/presentation/taxi-screen';
