import {useEffect, useRef, type RefObject} from 'react';
import type {Text} from 'react-native';
import {startReadingAt} from '#common/platform/input/focus';

/** The ref for a heading at which a screen reader should start once it appears. */
export function useFirstHeading(isFirst = true): RefObject<Text | null> {
  const heading = useRef<Text>(null);
  useEffect(() => (isFirst ? startReadingAt(heading.current) : undefined), [isFirst]);
  return heading;
}
