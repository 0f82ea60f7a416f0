import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SvgUri} from 'react-native-svg';

export interface SvgPictureProps {
  uri: string;
  label: string;
  width: number;
  height: number;
}

/** A phone's `Image` cannot draw SVG. */
export function SvgPicture({label, ...picture}: SvgPictureProps): ReactElement {
  return (
    <View role="img" aria-label={label} accessible>
      <SvgUri {...picture} />
    </View>
  );
}
