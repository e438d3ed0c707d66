import type { Point } from '@nightlife/contract/distance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { boundsAround, boundsNear, REGIONS, type Bounds } from '@/utils/map-frames';
import { useCity, useMe } from './use-me';
import { useOrigin, usePlace } from './use-place';

type Region = 'near' | keyof typeof REGIONS;

const PADDING = { region: 24, points: 56 };
const TOWN_KM = 3;

const framing = (bounds: Bounds, padding: number, region?: Region) => ({ region, frame: { bounds, padding } });

/** Where the map looks: around the person if nights are near, else at the whole country, until they choose otherwise. */
export function useMapFrame(nights: Point[] | undefined) {
  const { t } = useTranslation();
  const { point } = usePlace();
  const origin = useOrigin();
  const city = useCity(useMe().cityId);
  const near = () => origin && nights && boundsNear(origin, nights);
  const around = (region: Region) =>
    framing(region === 'near' ? (near() ?? boundsAround([origin!], TOWN_KM)) : REGIONS[region], PADDING.region, region);

  const [shown, setShown] = useState(around('country'));
  // It opens again for another place: a position that comes late, or another city.
  const place = point ? 'position' : city?.id;
  const [openedFor, setOpenedFor] = useState<string>();
  if (nights && place !== openedFor) {
    setOpenedFor(place);
    setShown(around(near() ? 'near' : 'country'));
  }

  return {
    ...shown,
    regions: {
      ...(origin && { near: point ? t('place.nearYou') : city?.name }),
      country: t('map.country'),
      mainland: t('map.mainland'),
      madeira: t('map.madeira'),
      azores: t('map.azores'),
    },
    showRegion: (region: Region) => setShown(around(region)),
    showPoints: (points: Point[]) => setShown(framing(boundsAround(points), PADDING.points)),
  };
}
