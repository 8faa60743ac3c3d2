import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Tag } from '@/core/components/tag';

import type { PaymentStatus } from '../data/parking-messages';

const PAYMENT_STYLES = {
  paid: { icon: Clock, tone: 'warning' },
  free: { icon: CircleCheck, tone: 'primary' },
  unknown: { icon: Info, tone: 'neutral' },
} as const;

interface PaymentTagProps {
  readonly status: PaymentStatus;
  readonly isFilled?: boolean;
}

export function PaymentTag({ status, isFilled }: PaymentTagProps): ReactNode {
  return <Tag {...PAYMENT_STYLES[status.kind]} text={status.text} isFilled={isFilled} />;
}
