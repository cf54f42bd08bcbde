import { useCallback } from 'react';

import { t } from '../i18n';
import { useHaptics, usePreferences } from '../state/appContext';
import { showToast } from '../ui/ToastHost';

/** Returns a stable function that pins or unpins an ingredient, with a haptic tap and a toast. */
export function usePinToggle(): (ingredientId: string) => void {
  const haptics = useHaptics();
  const togglePin = usePreferences((state) => state.togglePin);
  return useCallback(
    (ingredientId) => {
      haptics.playTap();
      showToast(t(togglePin(ingredientId) ? 'pins.pinned' : 'pins.unpinned'));
    },
    [haptics, togglePin],
  );
}
