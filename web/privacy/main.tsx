import { mdiEmailOutline } from '@mdi/js';

import { PRIVACY_SECTIONS } from '@/web/privacy/sections';
import { Card } from '@/web/shared/Card';
import { mountPage } from '@/web/shared/mountPage';
import { Page } from '@/web/shared/Page';

const operatorName = import.meta.env.SITE_OPERATOR_NAME;
const operatorEmail = import.meta.env.SITE_OPERATOR_EMAIL;

mountPage(
  <Page title="Privacy" subtitle="What we keep, and who sees it">
    {PRIVACY_SECTIONS.map(({ paragraphs, ...heading }) => (
      <Card key={heading.title} {...heading}>
        {paragraphs.map((paragraph) => (
          <p key={paragraph}>{paragraph}</p>
        ))}
      </Card>
    ))}
    {operatorEmail && (
      <Card icon={mdiEmailOutline} title="Contact">
        <p>
          {operatorName} runs this service. Write with any question about your
          data, or to have your account deleted if you no longer have the app.
        </p>
        <a className="button" href={`mailto:${operatorEmail}`}>
          {operatorEmail}
        </a>
      </Card>
    )}
  </Page>,
);
