import { useCallback, useState } from 'react';

import type { Size } from '@/lib/drawing/geometry';

/** The size of the element that gets the returned ref. Null until it is measured. */
export function useElementSize() {
  const [size, setSize] = useState<Size | null>(null);
  const observeElement = useCallback((element: HTMLDivElement) => {
    const observer = new ResizeObserver(([{ contentRect }]) => {
      const { width, height } = contentRect;
      if (width > 0) setSize({ width, height });
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, []);
  return [size, observeElement] as const;
}
