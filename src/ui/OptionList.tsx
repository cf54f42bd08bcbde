import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from './ListRow';
import { getListPosition } from './listStyles';

export interface ListOption {
  title: string;
  detail?: string;
  value?: string;
  onPress: () => void;
}

export function OptionList({ options }: { options: readonly ListOption[] }): ReactElement | null {
  if (options.length === 0) return null;
  return (
    <View>
      {options.map((option, index) => (
        <ListRow key={option.title} {...option} {...getListPosition(index, options.length)} />
      ))}
    </View>
  );
}
