import Supercluster from 'supercluster';

import type { LatLng } from '@/lib/geo';
import { viewBounds, type MapView, type Size } from '@/lib/map-view';
import type { Spot } from '@/lib/records';

const CLUSTER_ABOVE = 100;
const MAX_MARKERS = 200;
const DEEPEST_ZOOM = 18;

export interface Cluster extends LatLng {
  id: string;
  count: number;
  /** The zoom at which it splits, or a spot of its own where no zoom would split it. */
  open: () => { zoom: number } | { spot: Spot };
}

export type Grouping = (view: MapView, size: Size) => (Spot | Cluster)[];

export const isCluster = (item: Spot | Cluster): item is Cluster => typeof item.open === 'function';

/** Indexes spots once, for any number of views. */
export function groupSpots(spots: Spot[]): Grouping {
  if (spots.length <= CLUSTER_ABOVE) return () => spots;
  const index = new Supercluster<{ spot: Spot }>({ radius: 56, extent: 256, maxZoom: DEEPEST_ZOOM }).load(
    spots.map((spot) => ({
      type: 'Feature',
      properties: { spot },
      geometry: { type: 'Point', coordinates: [spot.lng, spot.lat] },
    })),
  );
  return (view, size) => {
    let zoom = Math.floor(view.zoom);
    let features = index.getClusters(viewBounds(view, size), zoom);
    while (features.length > MAX_MARKERS && zoom > 0)
      features = index.getClusters(viewBounds(view, size), --zoom);
    return features.map(
      ({
        properties,
        geometry: {
          coordinates: [lng = 0, lat = 0],
        },
      }): Spot | Cluster => {
        if (!('cluster' in properties)) return properties.spot;
        const { cluster_id: id, point_count: count } = properties;
        const open: Cluster['open'] = () => {
          const splitsAt = index.getClusterExpansionZoom(id);
          const [leaf] = index.getLeaves(id, 1);
          return splitsAt > view.zoom || !leaf ? { zoom: splitsAt } : { spot: leaf.properties.spot };
        };
        return { id: `cluster-${id}`, lat, lng, count, open };
      },
    );
  };
}
