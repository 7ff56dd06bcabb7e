import { mdiChevronRight, mdiFlagCheckered, mdiPlus } from '@mdi/js';
import { millisecondsInDay } from 'date-fns/constants';

import type { EventSummary } from '@/lib/contracts/organiserCalls';
import { formatDay } from '@/lib/text/days';
import { formatCount, formatCourseDistance } from '@/lib/text/quantities';
import { organiserApi } from '@/web/organiser/api';
import { QueryFallback } from '@/web/organiser/QueryFallback';
import { NEW_EVENT_ROUTE } from '@/web/organiser/useRoute';
import { Button } from '@/web/shared/Button';
import { MessageCard } from '@/web/shared/Card';
import { Icon } from '@/web/shared/Icon';
import { Page } from '@/web/shared/Page';
import { useUnits } from '@/web/shared/UnitsSwitch';

function EventLink({ event }: { event: EventSummary }) {
  const [units] = useUnits();
  return (
    <a className="card event-link" href={`#${event.code}`}>
      <div className="grow">
        <h2>{event.name}</h2>
        <p>
          <span className="code">{event.code}</span> ·{' '}
          {formatDay(Date.parse(event.date) / millisecondsInDay)}
        </p>
        <p className="hint">
          {formatCourseDistance(event.lengthM, units)} ·{' '}
          {formatCount(event.restStops.length, 'rest stop')} ·{' '}
          {formatCount(event.teams.length, 'team')}
        </p>
      </div>
      <Icon path={mdiChevronRight} />
    </a>
  );
}

interface Props {
  email: string;
  onSignOut: () => void;
}

export function EventListPage({ email, onSignOut }: Props) {
  const query = organiserApi.useListOwnEventsQuery({});
  const events = query.data?.events;
  return (
    <Page
      title="Your events"
      subtitle={email}
      actions={
        <Button variant="onScreen" label="Sign out" onClick={onSignOut} />
      }
    >
      <a className="button" data-variant="main" href={`#${NEW_EVENT_ROUTE}`}>
        <Icon path={mdiPlus} />
        New event
      </a>
      {!events && <QueryFallback subject="your events" query={query} />}
      {events?.length === 0 && (
        <MessageCard
          icon={mdiFlagCheckered}
          title="No events yet"
          message="To create one, have its course ready as a GPX, TCX, FIT or GeoJSON file."
        />
      )}
      {events?.map((event) => (
        <EventLink key={event.code} event={event} />
      ))}
    </Page>
  );
}
