export { FindCardsScreen as default } from '@/features/cards/presentation/find-cards-screen';
