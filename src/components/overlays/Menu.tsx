import {useEffect, useRef, useState, type ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View, type LayoutRectangle} from 'react-native';
import type {Focusable} from '#common/data/useFields';
import {useWords} from '#common/i18n';
import {makeStyles, space, useLayout, useTheme} from '#common/theme';
import {Button, type ButtonProps} from '#components/ui/Button';
import {Divider} from '#components/ui/Divider';
import {Icon, type IconName} from '#components/ui/Icon';
import {IconButton} from '#components/ui/IconButton';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import {useArrowKeys} from '#components/ui/useArrowKeys';
import {webProps} from '#components/ui/webProps';
import {Layer} from './Layer';
import {menuPlace} from './menuPlace';
import {Sheet} from './Sheet';

export interface MenuItem {
  label: string;
  onPress: () => void;
  icon?: IconName;
  destructive?: boolean;
  /** Set on every item of a menu that chooses one of them. */
  checked?: boolean;
  /** Draws a line above the item. */
  divided?: boolean;
  /** A key that does the same. */
  shortcut?: string;
  lang?: string;
}

/** Leads to a list of its own, which takes the menu's place. */
export interface Submenu extends Omit<MenuItem, 'onPress'> {
  items: MenuItem[];
}

type Entry = MenuItem | Submenu;

interface Props {
  label: string;
  items: readonly (Entry | false | null | undefined)[];
  icon?: IconName;
  /** Words on the button; without them it shows only its icon. */
  text?: string;
  variant?: ButtonProps['variant'];
  small?: boolean;
  oneLine?: boolean;
  disabled?: boolean;
}

const WIDTH = 264;
const GAP = 2;
const PADDING = 6;

function Items({label, items: all, onClose}: {label: string; items: Entry[]; onClose: () => void}): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const list = useRef<Focusable>(null);
  // By label, since a submenu's items may change while it is open. `from` is the one that was left.
  const [place, setPlace] = useState<{inside?: string; from?: string}>();
  const submenu = all.find((item): item is Submenu => 'items' in item && item.label === place?.inside);
  const back: MenuItem = {
    label: t('common.back'),
    icon: 'chevron-left',
    onPress: () => setPlace({from: place?.inside}),
  };
  const items: Entry[] = submenu ? [back, ...submenu.items.map((item, index) => ({...item, divided: !index}))] : all;
  const current = items.findIndex(item => (place?.from ? item.label === place.from : item.checked));
  const keysFor = useArrowKeys({count: items.length, current: submenu ? Math.max(current, 1) : current, ref: list});
  useEffect(() => void (place && list.current?.focus()), [place]);

  function choose(item: Entry): void {
    if ('items' in item) return setPlace({inside: item.label});
    if (item !== back) onClose();
    item.onPress();
  }

  return (
    <View role="menu" aria-label={submenu?.label ?? label} style={styles.items}>
      {items.map((item, index) => (
        <View key={`${submenu?.label}-${index}`} style={styles.items}>
          {item.divided && index > 0 && <Divider />}
          <Touchable
            role="menuitem"
            accessibilityState={{selected: item.checked}}
            {...webProps({
              'aria-current': item.checked || undefined,
              'aria-haspopup': 'items' in item ? 'menu' : undefined,
            })}
            style={styles.item}
            onPress={() => choose(item)}
            {...keysFor(index)}
          >
            {item.icon && <Icon name={item.icon} color={item.destructive ? 'error' : 'quiet'} />}
            <Text lang={item.lang} bold={item.checked} color={item.destructive ? 'error' : 'text'} style={styles.label}>
              {item.label}
            </Text>
            {item.shortcut ? (
              <Text aria-hidden variant="small" color="quiet">
                {item.shortcut}
              </Text>
            ) : null}
            {item.checked && <Icon name="check" color="brand" />}
            {'items' in item && <Icon name="chevron-right" color="quiet" />}
          </Touchable>
        </View>
      ))}
    </View>
  );
}

function Popover({anchor, ...list}: Parameters<typeof Items>[0] & {anchor: LayoutRectangle | null}): ReactElement {
  const styles = useStyles();
  const {direction, size} = useTheme();
  const window = useWindowDimensions();
  if (useLayout() === 'phone' || !anchor) {
    return (
      <Sheet title={list.label} onClose={list.onClose} closesOutside>
        <View style={styles.inSheet}>
          <Items {...list} />
        </View>
      </Sheet>
    );
  }
  // Counted, since measuring would move the open menu under the pointer. Two gaps a row allow for the dividers.
  const height = list.items.length * (size.control + 2 * GAP) + 2 * PADDING;
  const place = menuPlace({width: WIDTH, height}, anchor, window, direction);
  return (
    <Layer label={list.label} onClose={list.onClose} onPressOutside={list.onClose}>
      <ScrollView style={[styles.popover, place]} contentContainerStyle={styles.inPopover}>
        <Items {...list} />
      </ScrollView>
    </Layer>
  );
}

/** A button that opens a list of actions: beside it on a wide screen, as a sheet on a phone. */
export function Menu({
  label,
  items,
  icon = 'more-horizontal',
  text,
  variant = 'secondary',
  ...rest
}: Props): ReactElement {
  const button = useRef<View>(null);
  const [open, setOpen] = useState<{anchor: LayoutRectangle | null} | null>(null);
  const trigger = {
    ...rest,
    ...webProps({'aria-haspopup': 'menu'}),
    ref: button,
    icon,
    'aria-expanded': open !== null,
    onPress: () => setOpen({anchor: button.current?.getBoundingClientRect?.() ?? null}),
  };
  return (
    <>
      {text ? (
        <Button
          {...trigger}
          variant={variant}
          label={text}
          aria-label={text === label ? undefined : `${label}: ${text}`}
        />
      ) : (
        <IconButton {...trigger} label={label} />
      )}
      {open && (
        <Popover
          label={label}
          anchor={open.anchor}
          items={items.filter(item => !!item)}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({boxes, colors, radius, size}) => ({
  popover: {...boxes.card, position: 'absolute', width: WIDTH, borderColor: colors.outline},
  inPopover: {padding: PADDING},
  inSheet: {marginHorizontal: -space.s},
  items: {gap: GAP},
  item: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: {flex: 1},
}));
