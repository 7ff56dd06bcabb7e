import { useCallback, useState } from 'react';
import type * as z from 'zod/mini';

import { readStoredValue, writeStoredValue } from '@/web/shared/storage';

/** State that survives a reload. Null until it is set. `key` must not change while mounted. */
export function useStoredState<Value>(
  key: string,
  schema: z.ZodMiniType<Value>,
) {
  const [value, setValue] = useState(() => readStoredValue(key, schema));
  const storeValue = useCallback(
    (nextValue: Value | null) => {
      setValue(nextValue);
      writeStoredValue(key, nextValue);
    },
    [key],
  );
  return [value, storeValue] as const;
}
