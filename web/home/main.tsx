import { mdiBikeFast, mdiFlagCheckered, mdiMapMarkerRadius } from '@mdi/js';

import { Card } from '@/web/shared/Card';
import { mountPage } from '@/web/shared/mountPage';
import { Page } from '@/web/shared/Page';

mountPage(
  <Page subtitle="Cycling events, followed live">
    <Card icon={mdiMapMarkerRadius} tone="distance" title="Following a rider?">
      <p>
        Open the link that they sent you. There is nothing to install, and no
        account to create. Only a rider can share their ride, so ask them if you
        have no link.
      </p>
    </Card>
    <Card icon={mdiBikeFast} tone="success" title="Riding an event?">
      <p>
        In the Wheelwake app, open Events and enter the code from your
        organiser.
      </p>
    </Card>
    <Card icon={mdiFlagCheckered} title="Organising an event?">
      <p>Publish your course, rest stops, bibs and teams.</p>
      <a className="button" href="/organiser">
        Manage your events
      </a>
    </Card>
  </Page>,
);
