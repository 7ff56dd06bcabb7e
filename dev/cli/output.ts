export function printResult(result: object): void {
  console.log(JSON.stringify(result));
}

/** Prints one line on standard error. The process goes on, and exits with status 1. */
export function printError(subject: string, error: unknown): void {
  const cause = error instanceof Error ? error.message : String(error);
  console.error(`${subject}: ${cause}`.replace(/\s*[\r\n]\s*/g, ' '));
  process.exitCode = 1;
}
