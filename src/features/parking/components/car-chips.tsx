import type { ReactElement } from 'react';

import { Pill, PillScroller } from '@/components/pill';
import { attempt } from '@/hooks/use-toast';
import { updateSettings } from '@/store/settings-actions';
import { useData } from '@/store/state';

export function CarChips({ selectedId }: { selectedId: string }): ReactElement {
  const cars = useData((data) => data.cars);
  return (
    <PillScroller>
      {cars.map(({ id, name, color }) => (
        <Pill
          key={id}
          label={name}
          dot={color}
          selected={id === selectedId}
          onPress={() => attempt(() => updateSettings({ selectedCarId: id }))}
        />
      ))}
    </PillScroller>
  );
}
