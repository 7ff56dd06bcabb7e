import { useState } from 'react';

import { describeSharing, SHARE_MODES } from '@/app/events/eventTexts';
import { StatusNote } from '@/app/events/StatusNote';
import { TeamPicker } from '@/app/events/TeamPicker';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { RadioGroup, type Options } from '@/components/ui/RadioGroup';
import { useAction } from '@/hooks/useAction';
import type { ShareMode } from '@/lib/contracts/entry';
import {
  useListJoinedEventsQuery,
  useRevokeShareKeyMutation,
  useSetShareModeMutation,
  useShareLinkMutation,
} from '@/lib/store/eventEndpoints';
import type { JoinedEvent } from '@/types/live';

const MODES_WITHOUT_TEAM = {
  invite: SHARE_MODES.invite,
  public: SHARE_MODES.public,
} as Options<ShareMode>;

/** Its questions are inline, because it also appears inside a dialog. */
export function SharingControls({ event, entry }: JoinedEvent) {
  const [question, setQuestion] = useState<'team' | 'revoke' | null>(null);
  const [setShareMode] = useSetShareModeMutation();
  const [shareLink] = useShareLinkMutation();
  const [revokeShareKey] = useRevokeShareKeyMutation();
  const { refetch } = useListJoinedEventsQuery();
  const { runAction, failureMessage } = useAction();
  const status = describeSharing(entry);

  const applyChange = (change: () => Promise<unknown>) =>
    runAction(async () => {
      await change();
      // Otherwise the controls would return before they show the change.
      await refetch();
      setQuestion(null);
    });

  function selectMode(shareMode: ShareMode, team?: string) {
    if (shareMode === entry.shareMode && (!team || team === entry.team))
      return setQuestion(null);
    if (shareMode === 'team' && !team && !entry.team)
      return setQuestion('team');
    return applyChange(() =>
      setShareMode({ entryId: entry.id, shareMode, team }).unwrap(),
    );
  }

  return (
    <>
      <RadioGroup
        label="Who can watch"
        options={event.teams.length > 0 ? SHARE_MODES : MODES_WITHOUT_TEAM}
        selectedValue={entry.shareMode}
        onSelect={selectMode}
      />
      {entry.shareMode === 'team' && event.teams.length > 1 && !question && (
        <Button
          label="Change team"
          icon="account-group-outline"
          variant="secondary"
          onPress={() => setQuestion('team')}
        />
      )}
      {question === 'team' && (
        <TeamPicker
          label={
            entry.team
              ? 'Your team'
              : 'Choose your team to switch to “Team only”'
          }
          teams={event.teams}
          selectedTeam={entry.team}
          onSelect={(team) => selectMode('team', team)}
        />
      )}
      {status && <StatusNote {...status} />}
      <ErrorText message={failureMessage} />
      {question === 'revoke' ? (
        <>
          <StatusNote
            icon="key-remove"
            tone="error"
            title="Revoke your key?"
            message="Every link you’ve shared stops working, and you get a new one."
          />
          <Button
            label="End all links"
            variant="destructive"
            onPress={() => applyChange(() => revokeShareKey(entry.id).unwrap())}
          />
          <Button
            label="Keep links"
            variant="secondary"
            onPress={() => setQuestion(null)}
          />
        </>
      ) : (
        <>
          <Button
            label={entry.isSharedLinkEnded ? 'Share new link' : 'Share link'}
            icon="share-variant-outline"
            isDisabled={entry.isRevokePending || entry.isModePending}
            onPress={() => runAction(() => shareLink(entry.id).unwrap())}
          />
          <Button
            label="Revoke key"
            icon="key-remove"
            variant="secondary"
            onPress={() => setQuestion('revoke')}
          />
        </>
      )}
    </>
  );
}
