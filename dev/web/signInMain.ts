import '@/web/signIn/main';
