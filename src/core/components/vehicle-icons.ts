import type { VehicleType } from '@ochava/contract';
import type { LucideIcon } from 'lucide-react-native';
import BusFront from 'lucide-react-native/icons/bus-front';
import CableCar from 'lucide-react-native/icons/cable-car';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';

export const VEHICLE_ICONS: Readonly<Record<VehicleType, LucideIcon>> = {
  bus: BusFront,
  trolleybus: BusFront,
  tram: TramFront,
  subway: TrainFrontTunnel,
  train: TrainFront,
  ferry: Ship,
  cableCar: CableCar,
};
