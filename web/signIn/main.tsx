import { mdiAccountCircleOutline } from '@mdi/js';

import { MessageCard } from '@/web/shared/Card';
import { mountPage } from '@/web/shared/mountPage';
import { Page } from '@/web/shared/Page';
import { buildReturnUrl, isIosBrowser } from '@/web/signIn/buildReturnUrl';

const response = new URLSearchParams(location.hash.slice(1));
const isIos = isIosBrowser(navigator);
const returnUrl = response.has('state')
  ? buildReturnUrl(location.host, response, isIos)
  : null;

// Keeps the ID token out of the address bar and the Back button.
history.replaceState(null, '', location.pathname);

mountPage(
  <Page subtitle="Sign-in">
    <MessageCard
      icon={mdiAccountCircleOutline}
      title={returnUrl ? 'Nearly there' : 'Sign in from the app'}
      message={
        returnUrl
          ? 'Go back to the app to finish.'
          : 'Open Wheelwake on your phone and go to Settings.'
      }
    >
      {returnUrl && (
        <a className="button" href={returnUrl}>
          Open Wheelwake
        </a>
      )}
    </MessageCard>
  </Page>,
);

// Android opens an app only after a tap.
if (returnUrl && isIos) location.replace(returnUrl);
