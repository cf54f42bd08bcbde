import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../index';
import { App } from '../src/App';
import { deviceHaptics } from '../src/services/deviceHaptics';
import { openMmkvSettingsStore } from '../src/services/mmkvSettingsStore';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('react-native-nitro-modules', () => ({}));
// App lists its routes with require.context, which only Metro implements.
jest.mock('../src/App', () => ({ App: jest.fn(() => null) }));

test('registers one root component', () => {
  expect(registerRootComponent).toHaveBeenCalledTimes(1);
});

test('the root component passes the device services to App', () => {
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);

  expect(App.mock.lastCall[0]).toEqual({
    services: { openSettingsStore: openMmkvSettingsStore, haptics: deviceHaptics },
  });
});
