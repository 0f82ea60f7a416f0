import {fireEvent, render, screen} from '@testing-library/react-native';
import {ThemeProvider} from '#common/theme';
import {Touchable} from './Touchable';

const tap = (name: string, timestamp: number, pageY: number) =>
  fireEvent.press(screen.getByLabelText(name), {nativeEvent: {timestamp, pageX: 100, pageY}});

test('on a phone, a double tap counts once, except on a control that repeats', () => {
  const pressed: string[] = [];
  render(
    <ThemeProvider>
      {['here', 'undo', 'more'].map(name => (
        <Touchable key={name} aria-label={name} repeats={name === 'more'} onPress={() => pressed.push(name)} />
      ))}
    </ThemeProvider>,
  );
  tap('here', 1000, 100);
  tap('undo', 1150, 108);
  expect(pressed).toEqual(['here']);

  tap('more', 1300, 300);
  tap('more', 1450, 300);
  tap('undo', 1600, 100);
  tap('undo', 1750, 100);
  tap('undo', 2200, 100);
  expect(pressed).toEqual(['here', 'more', 'more', 'undo', 'undo']);
});
