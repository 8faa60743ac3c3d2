export { ItineraryScreen as default } from '@/features/planning/presentation/itinerary-screen';
