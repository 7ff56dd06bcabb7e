// Columns and primary keys, which queries need. Foreign keys, indexes and triggers are in the migrations alone.
export * from '@/lib/database/schema/account';
export * from '@/lib/database/schema/backup';
export * from '@/lib/database/schema/events';
export * from '@/lib/database/schema/ghosts';
export * from '@/lib/database/schema/health';
export * from '@/lib/database/schema/log';
export * from '@/lib/database/schema/rides';
export * from '@/lib/database/schema/sensors';
