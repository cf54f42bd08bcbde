import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

const EXPECTED_CALLS = {
  android: { performAndroidHapticsAsync: [['virtual-key']], impactAsync: [] },
  ios: { performAndroidHapticsAsync: [], impactAsync: [['light']] },
};

function mockHapticsResult(result) {
  performAndroidHapticsAsync.mockReset().mockReturnValue(result);
  impactAsync.mockReset().mockReturnValue(result);
}

test('calls only the function that works without a permission on this platform', () => {
  mockHapticsResult(Promise.resolve());

  deviceHaptics.playTap();

  expect({
    performAndroidHapticsAsync: performAndroidHapticsAsync.mock.calls,
    impactAsync: impactAsync.mock.calls,
  }).toEqual(EXPECTED_CALLS[Platform.OS]);
});

test('handles a rejection from the device', async () => {
  const rejection = Promise.reject(new Error('No haptics engine'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  mockHapticsResult(rejection);

  deviceHaptics.playTap();

  await expect(catchSpy.mock.results[0].value).resolves.toBeUndefined();
});
