import type { ReactElement } from 'react';

import { Icon } from '@/components/icon';
import { ListRow, RowCard } from '@/components/rows';
import { Sheet } from '@/components/sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePalette } from '@/hooks/use-palette';

const ENTRIES = [
  ['History', 'time-outline'],
  ['Cars', 'car-outline'],
  ['Settings', 'settings-outline'],
] as const;

export function MenuSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const palette = usePalette();
  return (
    <Sheet title="Menu" onClose={onClose}>
      <RowCard>
        {ENTRIES.map(([name, icon]) => (
          <ListRow
            key={name}
            title={name}
            lead={<Icon name={icon} color={palette.accent} />}
            onPress={() => {
              onClose();
              navigation.navigate(name);
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
