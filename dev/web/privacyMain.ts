import '@/web/privacy/main';
