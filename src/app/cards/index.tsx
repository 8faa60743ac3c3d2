export { CardsScreen as default } from '@/features/cards/presentation/cards-screen';
