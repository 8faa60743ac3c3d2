export { EditCardScreen as default } from '@/features/cards/presentation/edit-card-screen';
