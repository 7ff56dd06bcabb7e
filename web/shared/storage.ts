import type * as z from 'zod/mini';

const KEY_PREFIX = 'wheelwake.';

// Access to localStorage throws when the browser blocks site data. The pages then work without it.

export function readStoredValue<Value>(
  key: string,
  schema: z.ZodMiniType<Value>,
): Value | null {
  try {
    return schema.parse(JSON.parse(localStorage.getItem(KEY_PREFIX + key)!));
  } catch {
    return null;
  }
}

/** A null `value` removes the key. */
export function writeStoredValue(key: string, value: unknown): void {
  try {
    if (value === null) localStorage.removeItem(KEY_PREFIX + key);
    else localStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
  } catch {}
}
