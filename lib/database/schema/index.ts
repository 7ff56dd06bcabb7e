export * from '@/lib/database/schema/rides';
