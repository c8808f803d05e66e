import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { MapTypeToggle } from '@/components/map/map-type-toggle';
import { SpotMap } from '@/components/map/spot-map';
import { MissingPage } from '@/components/missing-page';
import { Page } from '@/components/page';
import { RoundButton } from '@/components/round-button';
import { Row } from '@/components/stack';
import { Words } from '@/components/words';
import { saveAndTell } from '@/hooks/parking-feedback';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSingleRun } from '@/hooks/use-single-run';
import { useSpot } from '@/hooks/use-spot';
import { attempt } from '@/hooks/use-toast';
import { formatCoordinates } from '@/lib/format';
import { findCar } from '@/lib/lookup';
import type { PageProps } from '@/lib/routes';
import { moveSpot } from '@/store/spot-actions';
import { useData } from '@/store/state';

import { Crosshair } from '../components/crosshair';
import { useCrosshair } from '../hooks/use-crosshair';

const STEP_PX = 12;
// The same moves without dragging, for keyboards and screen readers.
const NUDGES = [
  ['Move west', 'arrow-back', { x: -STEP_PX, y: 0 }],
  ['Move north', 'arrow-up', { x: 0, y: -STEP_PX }],
  ['Move south', 'arrow-down', { x: 0, y: STEP_PX }],
  ['Move east', 'arrow-forward', { x: STEP_PX, y: 0 }],
] as const;

export function PlaceOnMapPage({ route: { params } }: PageProps<'PlaceOnMap'>): ReactElement {
  const navigation = useAppNavigation();
  const { spot } = useSpot('spotId' in params ? params.spotId : undefined);
  const car = useData((data) => findCar(data, 'carId' in params ? params.carId : spot?.carId));
  const { camera, offset, point, isPlaced, moveTo, nudge } = useCrosshair(spot);
  const [run] = useSingleRun();
  if (!car) return <MissingPage what={'carId' in params ? 'car' : 'spot'} />;

  const save = (): Promise<boolean> =>
    spot
      ? attempt(() => moveSpot(spot.id, point).then(() => navigation.goBack()))
      : saveAndTell({ carId: car.id, place: { ...point, accuracyM: null }, source: 'manual' }, ({ id }) =>
          navigation.replace('SpotDetail', { spotId: id }),
        );

  return (
    <Page
      layout="fill"
      overline={car.name}
      title={spot ? 'Move pin' : 'Place on map'}
      footer={<Button kind="primary" label="Confirm" disabled={!isPlaced} onPress={() => run(save)} />}
    >
      <SpotMap live camera={camera} controls={<MapTypeToggle />}>
        <Crosshair offset={offset} color={car.color} onMove={moveTo} />
      </SpotMap>
      <Words kind="caption" color="secondary" centered>
        Drag the crosshair or the map to the car.{'\n'}
        <Words kind="strong" testID="crosshair-position">
          {formatCoordinates(point)}
        </Words>
      </Words>
      <Row gap="md" style={styles.nudges}>
        {NUDGES.map(([label, icon, by]) => (
          <RoundButton key={label} label={label} icon={icon} onPress={() => nudge(by)} />
        ))}
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  nudges: { justifyContent: 'center' },
});
