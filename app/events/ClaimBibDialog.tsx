import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { StatusNote } from '@/app/events/StatusNote';
import { TeamPicker } from '@/app/events/TeamPicker';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';
import { claimBib } from '@/lib/contracts/riderCalls';
import { playHaptic } from '@/lib/haptics';
import { useClaimBibMutation } from '@/lib/store/eventEndpoints';
import type { EventDetails } from '@/types/live';

export function ClaimBibDialog({ event }: { event: EventDetails }) {
  const { closeDialog } = useDialog();
  const [sendClaim] = useClaimBibMutation();
  const { runAction, isBusy, failureMessage } = useAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(claimBib.input),
    defaultValues: {
      eventCode: event.code,
      bib: '',
      displayName: '',
      team: null,
    },
  });

  const submitClaim = handleSubmit((claim) =>
    runAction(async () => {
      await sendClaim(claim).unwrap();
      playHaptic('success');
      closeDialog();
    }),
  );

  const renderField = (name: 'bib' | 'displayName', props: TextFieldProps) => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          value={String(field.value)}
          errorMessage={fieldState.error?.message}
          onChangeText={field.onChange}
        />
      )}
    />
  );

  return (
    <Dialog title="Claim your bib" icon="ticket-confirmation-outline">
      {renderField('bib', {
        label: 'Bib number',
        placeholder: `${event.minBib} to ${event.maxBib}`,
        inputMode: 'numeric',
      })}
      {renderField('displayName', {
        label: 'Name for supporters (optional)',
        autoCapitalize: 'words',
      })}
      {event.teams.length > 0 && (
        <Controller
          control={control}
          name="team"
          render={({ field }) => (
            <TeamPicker
              label="Team"
              teams={[null, ...event.teams]}
              selectedTeam={field.value ?? null}
              onSelect={field.onChange}
            />
          )}
        />
      )}
      <StatusNote
        icon="shield-lock-outline"
        tone="accent"
        title="What leaves your phone"
        message="Now: your bib, team and name. During the event ride: your position and speed near the course, kept for 7 days. Nobody can watch until you share a link, not even the organiser."
      />
      <ErrorText message={failureMessage} />
      <Button label="Claim bib" isBusy={isBusy} onPress={submitClaim} />
      <Button
        label="Cancel"
        variant="secondary"
        isDisabled={isBusy}
        onPress={closeDialog}
      />
    </Dialog>
  );
}
