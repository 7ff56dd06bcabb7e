import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SensorKind } from '@/types/sensors';
import type { LatLon } from '@/types/track';

export type TabParamList = {
  Ride: { ghostRideId: string | null } | undefined;
  Log: undefined;
  Events: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LiveRide: undefined;
  Report: { rideId: string; isJustFinished?: boolean };
  Trim: { rideId: string };
  Climb: { climbId: string };
  Trends: undefined;
  Sensor: { kind: SensorKind };
  Import: undefined;
  Export: undefined;
  GhostPicker: { hasGhost: boolean };
  ComparePicker: { rideId: string; origin: LatLon };
  GhostCompare: { rideId: string; ghostRideId: string };
  RideSearch: undefined;
  EventDetail: { eventCode: string };
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends StackParamList {}
  }
}
