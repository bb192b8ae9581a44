import {screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import Toast from './Toast';

it('appears above a keyboard that is already open', async () => {
  const metrics = {screenX: 0, screenY: 508, width: 390, height: 336};
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(Keyboard, 'metrics').mockReturnValue(metrics);

  await renderScreen(<Toast toast={{message: 'Saved'}} onHide={jest.fn()} />);

  const {style} = screen.UNSAFE_getByProps({role: 'status'}).props;
  expect(style.bottom).toBeGreaterThan(metrics.height);
});
