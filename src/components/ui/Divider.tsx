import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '#common/theme';

export function Divider(): ReactElement {
  return <View style={{height: 1, backgroundColor: useTheme().colors.hairline}} />;
}
