import {render, screen} from '@testing-library/react-native';
import {ThemeProvider} from '#common/theme';
import {Layer} from '#components/overlays/Layer';
import {Directed} from './Directed';
import {Text} from './Text';

const app = direction => (
  <ThemeProvider direction={direction}>
    <Layer label="Dialog" onClose={() => {}}>
      <Text>Praxis</Text>
    </Layer>
  </ThemeProvider>
);

test('on a phone, a dialog turns round with the language, without a restart', () => {
  const layout = () => screen.UNSAFE_getByType(Directed).children[0].props.style;
  render(app('rtl'));
  expect(layout()).toContainEqual({direction: 'rtl'});
  // The phone takes `left` for the start of the line.
  expect(screen.getByText('Praxis')).toHaveStyle({textAlign: 'left'});
  screen.rerender(app('ltr'));
  expect(layout()).toContainEqual({direction: 'ltr'});
});
