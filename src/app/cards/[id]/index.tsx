export { CardScreen as default } from '@/features/cards/presentation/card-screen';
