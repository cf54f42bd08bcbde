import type { ReactElement } from 'react';

import { t } from '../i18n';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { useSheetControls } from './SheetHost';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
}: ConfirmSheetProps): ReactElement {
  const { closeSheet } = useSheetControls();
  return (
    <Sheet title={title}>
      <AppText color="textMuted">{message}</AppText>
      <Button
        variant="danger"
        label={confirmLabel}
        testID="confirm-button"
        onPress={() => {
          onConfirm();
          closeSheet();
        }}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
    </Sheet>
  );
}
