import { useLayoutEffect, useState, type RefObject } from 'react';

interface Size {
  width: number;
  height: number;
}

/** Returns the element's last visible size. A hidden screen measures zero, which is ignored. */
export function useElementSize(elementRef: RefObject<HTMLElement | null>): Size | null {
  const [size, setSize] = useState<Size | null>(null);
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => {
      const { width, height } = contentRect;
      if (width === 0 || height === 0) return;
      setSize(previous =>
        previous?.width === width && previous.height === height ? previous : { width, height },
      );
    });
    if (elementRef.current) observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef]);
  return size;
}
