/** A long computation that yields wherever its caller may let other work run. */
export type Coroutine<Result> = Generator<void, Result, void>;

export function runToCompletion<Result>(coroutine: Coroutine<Result>): Result {
  for (;;) {
    const step = coroutine.next();
    if (step.done) return step.value;
  }
}

const ITEMS_PER_STEP = 64;

export function* visitInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Coroutine<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    items.slice(start, start + ITEMS_PER_STEP).forEach(visit);
    yield;
  }
}
