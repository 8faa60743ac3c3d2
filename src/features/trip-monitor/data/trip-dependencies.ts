import type { AppCore } from '@/core/app-core';
import type { AlarmService } from '@/features/alarms/data/alarm-service';
import type { GuidanceService } from '@/features/guidance/data/guidance-service';

export interface TripDependencies {
  readonly core: AppCore;
  readonly alarmService: AlarmService;
  readonly guidanceService: GuidanceService;
}
