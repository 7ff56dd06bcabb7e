/** A failure whose cause is known and has a text for the user. */
export class ExplainedError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

function isStorageFull(error: unknown): boolean {
  // SQLite's text for SQLITE_FULL. Query builders wrap the driver's error in `cause`.
  return (
    error instanceof Error &&
    (error.message.includes('disk is full') || isStorageFull(error.cause))
  );
}

/** The text to show for a failed action. Technical messages never reach a screen. */
export function describeFailure(error: unknown): string {
  if (
    error instanceof Object &&
    'userMessage' in error &&
    typeof error.userMessage === 'string'
  )
    return error.userMessage;
  if (isStorageFull(error))
    return 'Your phone is out of storage. Free some space, then try again.';
  return 'That didn’t work. Please try again.';
}
