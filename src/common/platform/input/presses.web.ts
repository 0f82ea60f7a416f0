import {isSecondPress, type Press} from '#common/domain/input/secondPress';

/**
 * The page is guarded as a whole, so that a second click reaches no link, field or dialog's backdrop either.
 * `Touchable` marks each control with `data-press`.
 */
export const guardPress = (onPress: () => void) => (): void => onPress();

let previous: Press | undefined;
let byFinger = false;
let byKey = false;
let dropsClick = false;
/** Where the key that is now held first went down. */
let heldOn: EventTarget | null;
let doubledKey: KeyboardEvent | undefined;

/** Without a control where text or a field was hit: there a double click selects a word. */
function pressOf({target, timeStamp: at}: Event): Press {
  const control = target instanceof HTMLDialogElement ? target : (target as Element).closest?.('[data-press]');
  return {control, at, repeats: control?.getAttribute('data-press') === 'repeats'};
}

const clickOf = (event: MouseEvent): Press => ({
  ...pressOf(event),
  point: {x: event.clientX, y: event.clientY, byFinger},
});

function drop(event: Event): void {
  event.preventDefault();
  event.stopImmediatePropagation();
}

function onMouseDown(event: MouseEvent): void {
  byKey = false;
  dropsClick = event.button === 0 && isSecondPress(previous, clickOf(event));
  if (dropsClick) drop(event);
}

function onClick(event: MouseEvent): void {
  // Made by a key, which has been judged already, or by a script.
  if (event.detail === 0) return;
  const press = clickOf(event);
  previous = press.control || dropsClick ? press : undefined;
  if (dropsClick) drop(event);
  dropsClick = false;
}

/** A held key may move, type and step. It may not confirm, close, or type into the dialog that it has opened. */
function mayRepeat({key, target}: KeyboardEvent, {control, repeats}: Press): boolean {
  if (/^(Arrow|Page|Tab|Home|End)/.test(key)) return true;
  if (target !== heldOn || key === 'Escape') return false;
  return repeats || !(key === 'Enter' || (key === ' ' && control));
}

function onKeyDown(event: KeyboardEvent): void {
  const press = pressOf(event);
  byKey = true;
  if (event.repeat) return void (mayRepeat(event, press) || drop(event));
  heldOn = event.target;
  const pressesControl = press.control && (event.key === 'Enter' || event.key === ' ');
  const struck = {...(pressesControl ? press : {control: event.key, at: press.at}), key: event.key};
  if (isSecondPress(previous, struck)) {
    if (pressesControl || (event.key === 'Enter' && event.target instanceof HTMLInputElement)) drop(event);
    else doubledKey = event;
  }
  previous = struck;
}

/** For shortcuts: the key is held, or has been struck twice. In a field, that is only typing. */
export const isRepeatedKey = (event: KeyboardEvent): boolean => event.repeat || event === doubledKey;

export const wasLastPressAKey = (): boolean => byKey;

window.addEventListener('pointerdown', ({pointerType}) => (byFinger = pointerType !== 'mouse'), true);
window.addEventListener('mousedown', onMouseDown, true);
window.addEventListener('click', onClick, true);
window.addEventListener('keydown', onKeyDown, true);
