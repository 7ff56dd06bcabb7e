import type { Functions } from 'firebase/functions';
import { useState } from 'react';
import { Provider } from 'react-redux';

import { createOrganiserStore } from '@/web/organiser/api';
import { Dialog } from '@/web/organiser/Dialog';
import { EventListPage } from '@/web/organiser/EventListPage';
import { EventPage } from '@/web/organiser/EventPage';
import {
  LIST_ROUTE,
  NEW_EVENT_ROUTE,
  useRoute,
} from '@/web/organiser/useRoute';
import { Button } from '@/web/shared/Button';

interface Props {
  functions: Functions;
  email: string;
  hasUnsavedChanges: boolean;
  onDirtyChange: (isDirty: boolean) => void;
  onSignOut: () => void;
}

/** The pages of one organiser. Its cache is discarded with it. */
export function Workspace(props: Props) {
  const [store] = useState(() => createOrganiserStore(props.functions));
  const { route, isLeavePending, confirmLeave, cancelLeave, replaceRoute } =
    useRoute(props.hasUnsavedChanges);
  return (
    <Provider store={store}>
      {route === LIST_ROUTE ? (
        <EventListPage email={props.email} onSignOut={props.onSignOut} />
      ) : (
        <EventPage
          key={route}
          code={route === NEW_EVENT_ROUTE ? null : route}
          onDirtyChange={props.onDirtyChange}
          onRedirect={replaceRoute}
        />
      )}
      {isLeavePending && (
        <Dialog
          title="Discard your changes?"
          message="This event has changes that you haven’t saved."
          cancelLabel="Keep editing"
          onCancel={cancelLeave}
        >
          <Button
            variant="destructive"
            label="Discard"
            onClick={confirmLeave}
          />
        </Dialog>
      )}
    </Provider>
  );
}
