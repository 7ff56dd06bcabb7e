import { mdiAccountGroupOutline } from '@mdi/js';
import { useState } from 'react';

import { Button } from '@/web/shared/Button';
import { MessageCard } from '@/web/shared/Card';
import { CODE_INPUT_PROPS, InputField } from '@/web/shared/Field';
import { useAsyncAction } from '@/web/shared/useAsyncAction';

interface Props {
  /** Validates the code, and rejects with the message to show. */
  onSubmit: (teamCode: string) => Promise<void>;
}

export function TeamCodeForm({ onSubmit }: Props) {
  const [teamCode, setTeamCode] = useState('');
  const { runAction, isBusy, failureMessage } = useAsyncAction();
  return (
    <MessageCard
      icon={mdiAccountGroupOutline}
      title="Enter the team code"
      message="This rider shares with their team only. The event’s organiser hands out the code."
    >
      <form
        className="stack"
        onSubmit={(event) => {
          event.preventDefault();
          runAction(() => onSubmit(teamCode));
        }}
      >
        <InputField
          {...CODE_INPUT_PROPS}
          label="Team code"
          enterKeyHint="go"
          value={teamCode}
          error={failureMessage}
          onChange={({ target }) => setTeamCode(target.value)}
        />
        <Button type="submit" label="Watch" isBusy={isBusy} />
      </form>
    </MessageCard>
  );
}
