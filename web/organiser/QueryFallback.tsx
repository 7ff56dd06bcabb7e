import { mdiAlertCircleOutline } from '@mdi/js';

import { describeFailure } from '@/lib/text/failures';
import { Button } from '@/web/shared/Button';
import { MessageCard, SkeletonCards } from '@/web/shared/Card';

interface Props {
  /** What the query loads, such as "your events". */
  subject: string;
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
}

/** The loading or failed state of a query that has no data. */
export function QueryFallback({ subject, query }: Props) {
  if (!query.error) return <SkeletonCards label={`Loading ${subject}`} />;
  return (
    <MessageCard
      icon={mdiAlertCircleOutline}
      tone="error"
      title={`Couldn’t load ${subject}`}
      message={describeFailure(query.error)}
    >
      <Button
        label="Try again"
        isBusy={query.isFetching}
        onClick={query.refetch}
      />
    </MessageCard>
  );
}
