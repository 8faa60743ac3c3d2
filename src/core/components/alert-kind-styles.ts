import type { Alert } from '@ochava/contract';
import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Split from 'lucide-react-native/icons/split';

import type { Tone } from '../theme/colors';

export const ALERT_KIND_STYLES: Readonly<
  Record<Alert['kind'], { readonly icon: LucideIcon; readonly tone: Tone }>
> = {
  cut: { icon: CircleX, tone: 'danger' },
  detour: { icon: Split, tone: 'warning' },
};
