import type { ReactElement } from 'react';

import { attempt } from '@/hooks/use-toast';
import { updateSettings } from '@/store/settings-actions';
import { useData } from '@/store/state';

import { RoundButton } from '../round-button';

export function MapTypeToggle(): ReactElement {
  const isSatellite = useData((data) => data.settings.mapType === 'satellite');
  return (
    <RoundButton
      label={isSatellite ? 'Switch from satellite to normal map' : 'Switch to satellite map'}
      icon={isSatellite ? 'map-outline' : 'earth'}
      onPress={() => attempt(() => updateSettings({ mapType: isSatellite ? 'standard' : 'satellite' }))}
    />
  );
}
