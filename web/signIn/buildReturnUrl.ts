import { IOS_RETURN_URL, SIGN_IN_PATH } from '@/constants/signIn';

/** Judged by the browser and never by the URL, which another app could have written. An iPad says "Macintosh". */
export const isIosBrowser = ({
  userAgent,
  maxTouchPoints,
}: Pick<Navigator, 'userAgent' | 'maxTouchPoints'>) =>
  /iPhone|iPad|Macintosh/.test(userAgent) && maxTouchPoints > 0;

/** `response` stays in the fragment, so no server sees it. It is encoded, so it cannot add intent fields. */
export function buildReturnUrl(
  host: string,
  response: URLSearchParams,
  isIos: boolean,
): string {
  // An Android browser keeps a plain link to the current site for itself. An intent reaches the verified app link.
  return isIos
    ? `${IOS_RETURN_URL}#${response}`
    : `intent://${host}${SIGN_IN_PATH}#${response}#Intent;scheme=https;end`;
}
