import {NavigationContext} from '@react-navigation/native';
import {use, useEffect} from 'react';

/** Screens that lie under another stay mounted, so only the one in front names the page. */
export function usePageTitle(title: string): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    const show = (): void => {
      document.title = title;
    };
    if (navigation?.isFocused() ?? true) show();
    return navigation?.addListener('focus', show);
  }, [navigation, title]);
}
