export { EditPlaceScreen as default } from '@/features/saved-places/presentation/edit-place-screen';
