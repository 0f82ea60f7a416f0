import type {ComponentProps, ReactElement} from 'react';
import {useLayout} from '../../common/theme';
import {Button} from '../Button';
import type {IconName} from '../Icon';
import {IconButton} from '../IconButton';

type Props = Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'disabledReason'> & {
  icon: IconName;
  onPress: () => void;
};

/** Beside a title. A phone has room for its icon only, unless it must say why it is disabled. */
export function HeaderButton(props: Props): ReactElement {
  const {icon, label, onPress, disabledReason} = props;
  const isIcon = useLayout() === 'phone' && !disabledReason;
  return isIcon ? <IconButton color="brand" {...{icon, label, onPress}} /> : <Button {...props} />;
}
