import { format } from 'date-fns';

import { useWorldField } from '@/dev/panel/useWorld';
import type { World } from '@/dev/simulator/World';

export function NotificationSection({ world }: { world: World }) {
  const { value: notifications, onChange } = useWorldField(
    world,
    'notifications',
  );
  if (notifications.length === 0) return null;

  return (
    <fieldset>
      <legend>Notifications</legend>
      <ol>
        {notifications.map(({ message, sentAt }, index) => (
          <li key={index} className="row">
            <span>{message}</span>
            <time>{format(sentAt, 'HH:mm')}</time>
          </li>
        ))}
      </ol>
      <button className="button" onClick={() => onChange([])}>
        Clear notifications
      </button>
    </fieldset>
  );
}
