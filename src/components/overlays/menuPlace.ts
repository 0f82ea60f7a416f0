import type {LayoutRectangle, ViewStyle} from 'react-native';
import type {Direction} from '#common/domain/direction';
import {space} from '#common/theme';

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

/** Under or over its button, where there is more room. A menu too long for either stands beside it. */
export function menuPlace(menu: Size, button: LayoutRectangle, window: Size, direction: Direction): ViewStyle {
  const buttonEnd = direction === 'rtl' ? window.width - button.x : button.x + button.width;
  const below = window.height - button.y - button.height;
  const room = Math.max(below, button.y) - space.l;
  if (menu.height > room) {
    const fitsAfter = buttonEnd + menu.width + space.m <= window.width;
    const start = fitsAfter ? buttonEnd + space.xs : buttonEnd - button.width - space.xs - menu.width;
    const top = Math.max(space.s, Math.min(button.y, window.height - space.l - menu.height));
    return {start: Math.max(space.s, start), top, maxHeight: window.height - top - space.s};
  }
  const start = Math.max(space.s, Math.min(buttonEnd, window.width - space.s) - menu.width);
  return below >= button.y
    ? {start, top: button.y + button.height + space.xs, maxHeight: room}
    : {start, bottom: window.height - button.y + space.xs, maxHeight: room};
}
