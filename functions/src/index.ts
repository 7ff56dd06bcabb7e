export * from '@/functions/src/calls/accounts';
export * from '@/functions/src/calls/backup';
export * from '@/functions/src/calls/entries';
export * from '@/functions/src/calls/events';
export * from '@/functions/src/calls/rides';
export * from '@/functions/src/calls/roster';
export * from '@/functions/src/calls/spectators';
