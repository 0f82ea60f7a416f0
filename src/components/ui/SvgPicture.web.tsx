import type {ReactElement} from 'react';
import type {SvgPictureProps} from './SvgPicture';

export function SvgPicture({uri, label, width}: SvgPictureProps): ReactElement {
  return <img src={uri} alt={label} width={width} style={{maxWidth: '100%'}} />;
}
