import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from './types';

function requestTapFeedback(): Promise<void> {
  // On Android, impactAsync needs the VIBRATE permission and view feedback does not.
  // Virtual_Key is one of the few feedback constants that exist on every API level.
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);
}

export const deviceHaptics: Haptics = {
  playTap() {
    requestTapFeedback().catch(() => {
      // Every action also has visible feedback, so a haptics failure needs no handling.
    });
  },
};
