export interface Login {
  email: string;
  password: string;
}

/** Exists only in the Auth emulator, where `npm run dev` creates it. */
export const ORGANISER_LOGIN: Login = {
  email: 'organiser@example.com',
  password: 'test-organiser',
};

export const DEV_EVENT_CODE = 'AB12CD';
