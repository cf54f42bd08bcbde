import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { useIsLargeText, useTheme } from './themeContext';

/** The title of a pushed screen. */
export function ScreenTitle({ text }: { text: string }): ReactElement {
  const { isCompact } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <AppText role="heading" variant={isCompact || isLargeText ? 'titleSmall' : 'title'}>
      {text}
    </AppText>
  );
}
