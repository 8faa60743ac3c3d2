import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bike from 'lucide-react-native/icons/bike';
import CarFront from 'lucide-react-native/icons/car-front';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Check from 'lucide-react-native/icons/check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Route from 'lucide-react-native/icons/route';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { ALERT_KIND_STYLES } from '@/core/components/alert-kind-styles';
import { LineBadge } from '@/core/components/line-badge';
import { ListRow } from '@/core/components/list-row';
import { QuantityText } from '@/core/components/quantity-text';
import type { Tone } from '@/core/theme/colors';

import { describeRow } from '../data/replies/questions';
import type { ReplyRow, RowTopic } from '../data/replies/voice-reply';

const TOPIC_STYLES: Readonly<Record<RowTopic, { icon: LucideIcon; tone: Tone }>> = {
  ...ALERT_KIND_STYLES,
  stop: { icon: Signpost, tone: 'primary' },
  favorite: { icon: Star, tone: 'warning' },
  place: { icon: MapPin, tone: 'primary' },
  location: { icon: LocateFixed, tone: 'accent' },
  trip: { icon: Route, tone: 'accent' },
  card: { icon: CreditCard, tone: 'primary' },
  alarm: { icon: AlarmClock, tone: 'primary' },
  bike: { icon: Bike, tone: 'bike' },
  recharge: { icon: Wallet, tone: 'primary' },
  fare: { icon: Ticket, tone: 'primary' },
  parking: { icon: SquareParking, tone: 'accent' },
  car: { icon: CarFront, tone: 'accent' },
  tour: { icon: Landmark, tone: 'bike' },
  news: { icon: Newspaper, tone: 'accent' },
  taxi: { icon: CarTaxiFront, tone: 'warning' },
  yes: { icon: Check, tone: 'primary' },
  no: { icon: X, tone: 'neutral' },
};

interface ReplyRowViewProps {
  readonly row: ReplyRow;
  readonly onPress?: () => void;
}

export function ReplyRowView({ row, onPress }: ReplyRowViewProps): ReactNode {
  const { topic, line, title, subtitle, value } = row;
  return (
    <ListRow
      {...TOPIC_STYLES[topic]}
      leading={line && <LineBadge line={line} />}
      title={title}
      subtitle={subtitle}
      label={[describeRow(row), value].filter(Boolean).join(', ')}
      trailing={value !== undefined && <QuantityText value={value} />}
      onPress={onPress}
    />
  );
}
