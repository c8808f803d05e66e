import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { TIMER_ENDED } from '@/hooks/parking-feedback';
import { confirm } from '@/hooks/use-confirm';
import { attempt, showToast } from '@/hooks/use-toast';
import { plural } from '@/lib/format';
import { endedTimer } from '@/lib/parking';
import type { Car } from '@/lib/records';
import { deleteCar, loadAllSpots } from '@/store/spot-actions';

export function DeleteCarButton({ car, onDeleted }: { car: Car; onDeleted: () => void }): ReactElement {
  const remove = async (): Promise<void> => {
    const count = (await loadAllSpots()).filter((spot) => spot.carId === car.id).length;
    const body =
      count === 0
        ? 'It has no saved spots.'
        : `This also deletes its ${plural(count, 'spot')}, with any photos and timer. It cannot be undone.`;
    if (!(await confirm({ title: `Delete ${car.name}?`, body, yes: 'Delete', destructive: true }))) return;
    const { before, after } = await deleteCar(car.id);
    showToast({
      tone: 'success',
      title: 'Car deleted',
      detail: endedTimer(before, after, car.id) ? TIMER_ENDED : undefined,
    });
    onDeleted();
  };
  return <Button kind="danger" icon="trash-outline" label="Delete car" onPress={() => attempt(remove)} />;
}
