import '@/web/home/main';
