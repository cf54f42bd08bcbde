import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { usePreferences } from '../../state/appContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { useSheetControls } from '../../ui/SheetHost';
import { showToast } from '../../ui/ToastHost';

export function ClearPinsRow(): ReactElement {
  const pinCount = usePreferences((state) => state.pins.length);
  const clearPins = usePreferences((state) => state.clearPins);
  const { openSheet } = useSheetControls();

  function requestConfirmation(): void {
    openSheet(
      <ConfirmSheet
        title={t('settings.clearPinsTitle')}
        message={t('settings.clearPinsText', { count: pinCount })}
        confirmLabel={t('settings.clearPins')}
        onConfirm={() => {
          clearPins();
          showToast(t('pins.cleared'));
        }}
      />,
    );
  }

  return (
    <ListRow
      isLast
      icon="pin-off-outline"
      title={t('settings.clearPins')}
      value={String(pinCount)}
      color={pinCount > 0 ? 'danger' : 'textMuted'}
      disabled={pinCount === 0}
      testID="clear-pins-button"
      onPress={requestConfirmation}
    />
  );
}
