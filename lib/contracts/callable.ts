import * as z from 'zod/mini';

/** A callable function's name and schemas, shared by its callers and the server. */
export interface Callable<
  Input extends z.ZodMiniType = z.ZodMiniType,
  Output extends z.ZodMiniType = z.ZodMiniType,
> {
  name: string;
  input: Input;
  output: Output;
  /** Limit on the request's data as UTF-8 JSON. Defaults to DEFAULT_MAX_INPUT_BYTES. */
  maxInputBytes?: number;
  /** Defaults to the 60 s of Cloud Functions. */
  serverTimeoutS?: number;
}

export const DEFAULT_MAX_INPUT_BYTES = 2048;

/** An opaque id or token. The pattern keeps it to one segment of a document path. */
export const idSchema = z.string().check(z.regex(/^(?!__)[\w-]{1,64}$/));

export const countSchema = z.int().check(z.gte(0));

export const emptySchema = z.object({});
