/** The page on the Hosting site that Apple and Google redirect to. */
export const SIGN_IN_PATH = '/sign-in';

export const APP_SCHEME = 'wheelwake';

/** iOS hands this URL only to the app that opened the browser session. On Android any app could claim it. */
export const IOS_RETURN_URL = `${APP_SCHEME}://sign-in`;
