import { DEV_EVENT_CODE, ORGANISER_LOGIN } from '@/dev/firebase/testLogin';
import { Section } from '@/dev/panel/controls';

export function EventSection({ siteUrl }: { siteUrl: string }) {
  return (
    <Section
      title="Live event"
      hint="Once the terminal prints the code, enter it on the Events tab, claim a bib, open your share link and start the event ride."
    >
      <p className="credential">
        Event code <code>{DEV_EVENT_CODE}</code>
      </p>
      <p className="credential">
        Organiser <code>{ORGANISER_LOGIN.email}</code>
      </p>
      <p className="credential">
        Password <code>{ORGANISER_LOGIN.password}</code>
      </p>
      <a
        className="button"
        href={`${siteUrl}/organiser`}
        target="_blank"
        rel="noreferrer"
      >
        Open the organiser’s page
      </a>
    </Section>
  );
}
