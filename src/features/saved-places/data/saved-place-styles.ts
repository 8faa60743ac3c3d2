import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';

import type { Tone } from '@/core/theme/colors';

import type { SavedPlaceKind } from '../domain/saved-place';

export const SAVED_PLACE_STYLES: Readonly<
  Record<SavedPlaceKind, { readonly icon: LucideIcon; readonly tone: Tone }>
> = {
  home: { icon: House, tone: 'primary' },
  work: { icon: Briefcase, tone: 'accent' },
  other: { icon: Bookmark, tone: 'bike' },
};
