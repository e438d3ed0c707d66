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

const land = baseMap.land as unknown as Topology<Record<'portugal' | 'abroad', GeometryCollection<{ shade: number }>>>;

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
    const draw = (area: 'portugal' | 'abroad', color: string, fillOf: (shade: number) => string) =>
      geoJSON(feature(land, land.objects[area]), {
        interactive: false,
        // Overlaps are not holes.
        style: (part) => ({
          renderer,
          color,
          weight: 1,
          fillColor: fillOf(part?.properties.shade),
          fillOpacity: 1,
          fillRule: 'nonzero',
        }),
      });
    const layers = [
      draw('abroad', palette.abroad, () => palette.abroad),
      draw('portugal', palette.border, (shade) => shades[shade]!),
    ];
    const group = layerGroup(layers, { attribution }).addTo(map);
    return () => void [group, renderer].forEach((layer) => layer.remove());
  }, [map, palette, attribution]);
  return null;
}
