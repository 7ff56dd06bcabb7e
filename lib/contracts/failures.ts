import * as z from 'zod/mini';

import { ExplainedError } from '@/lib/text/failures';

const USER_MESSAGES = {
  unreachable: 'Can’t reach Wheelwake. Check your connection and try again.',
  server_error: 'Something went wrong on our side. Please try again.',
  invalid_input: 'Check what you entered and try again.',
  input_too_large: 'That is too large to send.',
  unauthenticated: 'Sign in again to do that.',
  account_deleted: 'This account has been deleted.',
  not_organiser: 'This account can’t organise events.',
  event_not_found: 'Event not found',
  event_code_taken: 'That code has been used already. Choose another.',
  event_over: 'This event is over, so live sharing has closed.',
  bib_taken: 'That bib is taken. Check your number, or ask the organiser.',
  bib_out_of_range: 'That bib isn’t one of this event’s numbers.',
  bib_in_use: 'A claimed bib is outside that range. Release it first.',
  team_not_found: 'That team isn’t in this event.',
  team_required: 'Team sharing needs a team.',
  team_in_use: 'A team that has riders can’t be removed or renamed.',
  already_entered: 'You already have a bib for this event.',
  entry_not_found: 'You are no longer entered in this event.',
  ride_superseded: 'Another phone is now sharing this event ride.',
  link_invalid: 'Link no longer valid',
  invite_required: 'Link no longer valid',
  track_expired: 'This ride is over, and its live track has been erased.',
  team_code_required: 'Enter the team code to watch.',
  team_code_wrong: 'That isn’t the code for this team.',
  rate_limited: 'Too many wrong codes. Try again in a minute.',
} as const;

export type FailureReason = keyof typeof USER_MESSAGES;

export const FAILURE_REASONS = Object.keys(USER_MESSAGES) as FailureReason[];

/** Thrown by a function's handler, and again by `callFunction` in its caller. */
export class CallError extends ExplainedError {
  constructor(
    readonly reason: FailureReason,
    options: ErrorOptions & { userMessage?: string } = {},
  ) {
    super(
      `Call failed with reason "${reason}"`,
      options.userMessage ?? USER_MESSAGES[reason],
      options,
    );
  }

  /** The call may or may not have taken effect, and repeating it is safe. */
  get isRetryable(): boolean {
    return this.reason === 'unreachable' || this.reason === 'server_error';
  }
}

export const hasReason = (error: unknown, ...reasons: FailureReason[]) =>
  error instanceof CallError && reasons.includes(error.reason);

/** Parses a call's input, or throws a CallError with the first issue's message. */
export function parseInput<Schema extends z.ZodMiniType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = z.safeParse(schema, input, {
    error: () => USER_MESSAGES.invalid_input,
  });
  if (result.success) return result.data;
  throw new CallError('invalid_input', {
    userMessage: result.error.issues[0].message,
    cause: result.error,
  });
}
