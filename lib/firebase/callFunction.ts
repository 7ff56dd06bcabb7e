import { type Functions, httpsCallable } from 'firebase/functions';
import * as z from 'zod/mini';

import type { Callable } from '@/lib/contracts/callable';
import {
  CallError,
  FAILURE_REASONS,
  parseInput,
} from '@/lib/contracts/failures';

const DEFAULT_TIMEOUT_MS = 30_000;

const refusalSchema = z.object({
  details: z.object({
    reason: z.enum(FAILURE_REASONS),
    userMessage: z.string(),
  }),
});

/** Calls a Cloud Function, validating both directions. Rejects only with a CallError. */
export async function callFunction<
  Input extends z.ZodMiniType,
  Output extends z.ZodMiniType,
>(
  functions: Functions,
  callable: Callable<Input, Output>,
  input: z.input<Input>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<z.output<Output>> {
  const send = httpsCallable(functions, callable.name, { timeout: timeoutMs });
  const { data } = await send(parseInput(callable.input, input)).catch(
    (cause: unknown) => {
      // The server puts a reason on each of its errors, so any other is the network's.
      const details = refusalSchema.safeParse(cause).data?.details;
      throw new CallError(details?.reason ?? 'unreachable', {
        userMessage: details?.userMessage,
        cause,
      });
    },
  );

  const output = z.safeParse(callable.output, data);
  if (!output.success)
    throw new CallError('server_error', { cause: output.error });
  return output.data;
}
