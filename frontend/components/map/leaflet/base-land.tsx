import { canvas, geoJSON, layerGroup } from 'leaflet';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMap } from 'react-leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import baseMap from '@/assets/base-map.json';
import { useLanguage } from '@/hooks/use-language';
import { legalUrl } from '@/services/server-address';
import { usePalette } from '@/styles/theme';
import { overlap, withSurroundings, type Bounds } from '@/utils/map-frames';
import { viewOf } from './map-view';

/** Land abroad has no shade. */
type Part = { bounds: Bounds; shade?: number };
const land = baseMap.land as unknown as Topology<{ parts: GeometryCollection<Part> }>;

/** Portugal's municipalities, and the land around it. */
export function BaseLand() {
  const { t } = useTranslation();
  const map = useMap();
  const palette = usePalette();
  const attribution = `<a href="${legalUrl('credits', useLanguage())}" target="_blank">${t('map.credits')}</a>`;

  // Before the names are placed, which keep clear of its credits.
  useLayoutEffect(() => {
    const shades = [palette.land, palette.landWarm, palette.landCool];
    const renderer = canvas({ padding: 0.5 });
    const group = layerGroup([], { attribution }).addTo(map);
    const undrawn = new Set(land.objects.parts.geometries);

    // Projecting all of it at once would hold back the first pins.
    function drawWhatIsNear() {
      const near = withSurroundings(viewOf(map).bounds);
      for (const part of undrawn) {
        const { bounds, shade } = part.properties as Part;
        if (!overlap(bounds, near)) continue;
        undrawn.delete(part);
        const abroad = shade === undefined;
        const layer = geoJSON(feature(land, part), {
          interactive: false,
          style: {
            renderer,
            color: abroad ? palette.abroad : palette.border,
            weight: 1,
            fillColor: abroad ? palette.abroad : shades[shade],
            fillOpacity: 1,
          },
        }).addTo(group);
        if (abroad) layer.bringToBack();
      }
    }
    drawWhatIsNear();
    map.on('moveend', drawWhatIsNear);
    return () => {
      map.off('moveend', drawWhatIsNear);
      [group, renderer].forEach((layer) => layer.remove());
    };
  }, [map, palette, attribution]);
  return null;
}
