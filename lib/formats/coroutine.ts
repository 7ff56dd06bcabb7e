/** A long computation that yields wherever its caller may let other work run. */
export type Coroutine<Result> = Generator<void, Result, void>;

export function runToCompletion<Result>(coroutine: Coroutine<Result>): Result {
  for (;;) {
    const step = coroutine.next();
    if (step.done) return step.value;
  }
}
