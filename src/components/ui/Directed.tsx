import type {ReactElement, ReactNode} from 'react';
import {Platform, View} from 'react-native';
import {useTheme} from '#common/theme';
import {webProps} from './webProps';

/** Lays its content out in the theme's direction. Unlike `I18nManager`, that needs no restart. */
export function Directed({children}: {children: ReactNode}): ReactElement {
  const {direction} = useTheme();
  return (
    <View style={[{flex: 1}, Platform.OS !== 'web' && {direction}]} {...webProps({dir: direction})}>
      {children}
    </View>
  );
}
