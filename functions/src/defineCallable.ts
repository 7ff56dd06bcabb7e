import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  type HttpsFunction,
  onCall,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod/mini';

import {
  type Callable,
  DEFAULT_MAX_INPUT_BYTES,
} from '@/lib/contracts/callable';
import {
  CallError,
  type FailureReason,
  parseInput,
} from '@/lib/contracts/failures';

const ERROR_CODES: Partial<Record<FailureReason, FunctionsErrorCode>> = {
  server_error: 'internal',
  invalid_input: 'invalid-argument',
  input_too_large: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  not_organiser: 'permission-denied',
  rate_limited: 'resource-exhausted',
};

function toHttpsError(error: unknown): HttpsError {
  if (!(error instanceof CallError)) {
    logger.error(error);
    return toHttpsError(new CallError('server_error'));
  }
  const { reason, message, userMessage } = error;
  const code = ERROR_CODES[reason] ?? 'failed-precondition';
  return new HttpsError(code, message, { reason, userMessage });
}

/** No input has a value that needs the protocol's `@type` wrapper. */
function isPlainJson(body: unknown): boolean {
  try {
    return !JSON.stringify(body ?? null).includes('"@type":');
  } catch {
    // Nested too deeply.
    return false;
  }
}

/**
 * firebase-functions answers data that it cannot decode with a bare 500, before any hook. Every input schema
 * refuses null with a reason. A proxy keeps the function's metadata: through `onRequest` it would deploy as another type.
 */
const guardDecoding = <Target extends HttpsFunction>(httpsFunction: Target) =>
  new Proxy(httpsFunction, {
    apply(target, _, [request, response]: Parameters<HttpsFunction>) {
      if (!isPlainJson(request.body)) request.body = { data: null };
      return target(request, response);
    },
  });

/** Checks the caller, then the input's size and schema. Fields outside the output schema are dropped. */
export function defineCallable<
  Input extends z.ZodMiniType,
  Output extends z.ZodMiniType,
>(
  callable: Callable<Input, Output>,
  identifyCaller: (request: CallableRequest) => string,
  handle: (input: z.output<Input>, caller: string) => Promise<z.input<Output>>,
) {
  const { maxInputBytes = DEFAULT_MAX_INPUT_BYTES, serverTimeoutS = 60 } =
    callable;
  const options = {
    memory: '512MiB',
    maxInstances: 20,
    timeoutSeconds: serverTimeoutS,
  } as const;
  const httpsFunction = onCall(options, async (request) => {
    try {
      const caller = identifyCaller(request);
      if (Buffer.byteLength(JSON.stringify(request.data)) > maxInputBytes)
        throw new CallError('input_too_large');
      const input = parseInput(callable.input, request.data);
      return z.parse(callable.output, await handle(input, caller));
    } catch (error) {
      throw toHttpsError(error);
    }
  });
  return guardDecoding(httpsFunction);
}
