import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<ListRowProps, 'icon' | 'tone' | 'title' | 'subtitle' | 'isDisabled'> {
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  /** Also called before an item's `onPress`. */
  onClose(): void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  function selectItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map((item) => (
          <ListRow key={item.title} {...item} trailing={null} onPress={() => selectItem(item)} />
        ))}
      </View>
    </Sheet>
  );
}
