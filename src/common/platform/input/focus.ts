import {AccessibilityInfo, type HostInstance} from 'react-native';

/** Starts a screen reader at the heading of what has just appeared. */
export function startReadingAt(heading: HostInstance | null): void {
  if (heading) AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
}
