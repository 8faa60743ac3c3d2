export { SavedPlacesScreen as default } from '@/features/saved-places/presentation/saved-places-screen';
