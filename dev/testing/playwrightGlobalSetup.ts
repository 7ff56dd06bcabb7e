export { startEmulators as default } from '@/dev/firebase/startEmulators';
