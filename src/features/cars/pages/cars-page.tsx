import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Dot } from '@/components/marks';
import { Page } from '@/components/page';
import { ListRow, RowCard } from '@/components/rows';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { attempt } from '@/hooks/use-toast';
import { checkRoomForCar } from '@/lib/cars';
import { plural } from '@/lib/format';
import type { Car } from '@/lib/records';
import { useData } from '@/store/state';

const MODE_CAPTIONS: Record<Car['autoMode'], string> = {
  off: 'Automatic detection off',
  bluetooth: 'Detects parking by Bluetooth',
  motion: 'Detects parking by motion',
};

export function CarsPage(): ReactElement {
  const navigation = useAppNavigation();
  const cars = useData((data) => data.cars);
  const add = async (): Promise<void> => {
    checkRoomForCar(cars);
    navigation.navigate('CarSettings', {});
  };
  return (
    <Page
      overline={plural(cars.length, 'car')}
      title="Cars"
      footer={<Button kind="primary" icon="add" label="Add car" onPress={() => attempt(add)} />}
    >
      <RowCard>
        {cars.map((car) => (
          <ListRow
            key={car.id}
            title={car.name}
            caption={MODE_CAPTIONS[car.autoMode]}
            lead={<Dot color={car.color} size={16} />}
            onPress={() => navigation.navigate('CarSettings', { carId: car.id })}
          />
        ))}
      </RowCard>
    </Page>
  );
}
