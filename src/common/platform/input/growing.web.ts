import {useLayoutEffect, type RefObject} from 'react';

/** Measured, since only the newest browsers know `field-sizing`. */
export function useGrowing(field: RefObject<HTMLElement | null>, text: string): void {
  useLayoutEffect(() => {
    const box = field.current;
    if (!box) return undefined;
    const fit = (): void => {
      const {scrollTop} = box;
      box.style.height = '';
      if (text) box.style.height = `${box.scrollHeight + box.offsetHeight - box.clientHeight}px`;
      if (scrollTop) box.scrollTop = scrollTop;
    };
    fit();
    window.addEventListener('resize', fit);
    return () => window.removeEventListener('resize', fit);
  }, [field, text]);
}
