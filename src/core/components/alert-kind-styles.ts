import type { Alert, NoticeEffect } from '@ochava/contract';
import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Split from 'lucide-react-native/icons/split';

import type { Tone } from '../theme/colors';

export const ALERT_KIND_STYLES: Readonly<
  Record<Alert['kind'], { readonly icon: LucideIcon; readonly tone: Tone }>
> = {
  cut: { icon: CircleX, tone: 'danger' },
  detour: { icon: Split, tone: 'warning' },
};

export const NOTICE_ICONS: Readonly<Record<NoticeEffect, LucideIcon>> = {
  information: Info,
  delays: Hourglass,
  reducedService: CircleMinus,
  additionalService: CirclePlus,
  modifiedService: Megaphone,
  accessibility: Accessibility,
  cancelledTrip: CalendarX,
};
