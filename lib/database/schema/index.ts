export * from '@/lib/database/schema/log';
export * from '@/lib/database/schema/rides';
export * from '@/lib/database/schema/events';
export * from '@/lib/database/schema/ghosts';
export * from '@/lib/database/schema/sensors';
