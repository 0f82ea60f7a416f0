import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import {showLanguage} from '#common/i18n';
import {SignatureField} from './SignatureField';

test('a finger draws on the same grid whatever the screen, and stays inside it', async () => {
  await showLanguage('en');
  const onChange = jest.fn();
  render(<SignatureField label="Sign" value={undefined} onChange={onChange} />);
  fireEvent(screen.getByLabelText('Sign'), 'layout', {nativeEvent: {layout: {width: 300}}});
  const {gesture} = screen.UNSAFE_getByType(GestureDetector).props;
  act(() =>
    fireGestureHandler(gesture, [
      {x: 10, y: 20},
      {x: 10, y: 20},
      {x: 100, y: 50},
      {x: 400, y: -5},
    ]),
  );
  expect(onChange.mock.calls).toEqual([[{strokes: [[20, 40, 200, 100, 600, 0]]}]]);
});
