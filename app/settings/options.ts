import type { Options } from '@/components/ui/RadioGroup';
import type { Appearance, BikeType, Units } from '@/types/profile';

export const BIKE_TYPE_OPTIONS: Options<BikeType> = {
  road: { label: 'Road', description: 'Drop bars and slick tyres' },
  gravel: { label: 'Gravel', description: 'Wider tyres, mixed surfaces' },
  mountain: { label: 'Mountain', description: 'Upright, on knobbly tyres' },
  timeTrial: { label: 'Time trial', description: 'Tucked on aero bars' },
};

export const UNITS_OPTIONS: Options<Units> = {
  metric: { label: 'Metric', description: 'Kilometres, metres and kilograms' },
  imperial: { label: 'Imperial', description: 'Miles, feet and pounds' },
};

export const APPEARANCE_OPTIONS: Options<Appearance> = {
  system: { label: 'Automatic', description: 'Follows your phone' },
  light: { label: 'Light' },
  dark: { label: 'Dark' },
};
