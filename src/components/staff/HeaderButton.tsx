import type {ComponentProps, ReactElement} from 'react';
import {useLayout} from '#common/theme';
import {Button} from '#components/ui/Button';
import type {IconName} from '#components/ui/Icon';
import {IconButton} from '#components/ui/IconButton';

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
