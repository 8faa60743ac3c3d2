export { AddCardScreen as default } from '@/features/cards/presentation/add-card-screen';
