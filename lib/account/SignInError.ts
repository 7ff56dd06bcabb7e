import { ExplainedError } from '@/lib/text/failures';

const USER_MESSAGES = {
  cancelled: 'Sign-in was cancelled.',
  refused: 'Sign-in was refused. Please try again.',
  wrongAccount: 'That isn’t the account you are signed in with.',
  eventRideActive: 'Finish your event ride first.',
  eventChangesUnsent:
    'Your latest event changes haven’t been sent yet. Check your connection and try again.',
  deletionRunning:
    'Your last account is still being deleted. Try again in a few minutes.',
  conflictUnresolved: 'Choose which bib to keep first.',
};

/** A sign-in or sign-out that did not happen. */
export class SignInError extends ExplainedError {
  constructor(
    readonly reason: keyof typeof USER_MESSAGES,
    options?: ErrorOptions,
  ) {
    super(
      `Sign-in or sign-out failed with reason "${reason}"`,
      USER_MESSAGES[reason],
      options,
    );
  }
}
