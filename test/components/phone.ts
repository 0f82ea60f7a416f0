import {fork} from 'node:child_process';
import {once} from 'node:events';
import {act, configure, fireEvent, screen} from '@testing-library/react-native';
import {AppState, Dimensions} from 'react-native';
import {WebSocket} from 'ws';

configure({asyncUtilTimeout: 30_000});

/** A real server with one practice, and a phone that is awake and can reach it. */
export async function startPractice(env = {}) {
  const child = fork('test/components/servePractice.ts', [JSON.stringify(env)], {execArgv: ['--import', 'tsx']});
  const [practice] = await once(child, 'message');
  Object.assign(globalThis, {WebSocket});
  AppState.currentState = 'active';
  async function stop() {
    child.disconnect();
    await once(child, 'exit');
  }
  return {...practice, stop};
}

export async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', {name});
  // A finger does not wait for the handler, which may itself be waiting for the answer to a question.
  await act(async () => void fireEvent.press(button));
}

export const fill = async (label: string | RegExp, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Jest lays nothing out, and some parts are drawn only once they are measured. Each gets the window's size. */
export function layOut() {
  const layout = {x: 0, y: 0, ...Dimensions.get('window')};
  const measured = screen.UNSAFE_root.findAll(({type, props}) =>
    type === 'View' || type === 'RCTScrollView' ? props.onLayout : false,
  );
  act(() => measured.forEach(({props}) => props.onLayout({nativeEvent: {layout}, persist() {}})));
}

export const setWindowWidth = (width: number) => Dimensions.set({window: {width, height: 844, scale: 2, fontScale: 1}});
