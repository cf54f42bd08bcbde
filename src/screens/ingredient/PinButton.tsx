import type { ReactElement } from 'react';

import { usePinToggle } from '../../components/usePinToggle';
import type { Ingredient } from '../../data/ingredientTypes';
import { t } from '../../i18n';
import { useIsPinned } from '../../state/appContext';
import { IconButton } from '../../ui/IconButton';

export function PinButton({ ingredient }: { ingredient: Ingredient }): ReactElement {
  const isPinned = useIsPinned(ingredient.id);
  const togglePin = usePinToggle();
  return (
    <IconButton
      icon={isPinned ? 'pin' : 'pin-outline'}
      label={t(isPinned ? 'pins.unpinIngredient' : 'pins.pinIngredient', { name: ingredient.name })}
      isActive={isPinned}
      testID="pin-button"
      onPress={() => togglePin(ingredient.id)}
    />
  );
}
