import { Asset } from 'expo-asset';
import { useTranslation } from 'react-i18next';
import { TileLayer } from 'react-leaflet';
import { useColorScheme } from 'react-native';
import { useTileDeadline } from '@/hooks/use-tile-deadline';

const ABOUT = 'https://www.mapbox.com/about/maps/';
const link = (url: string, words: string) => `<a href="${url}" target="_blank" rel="noopener">${words}</a>`;

/** With the logo and the three links that Mapbox's terms ask for. */
export function MapboxTiles({ token, onFailure }: { token: string; onFailure: () => void }) {
  const { t } = useTranslation();
  const style = useColorScheme() === 'dark' ? 'dark-v11' : 'streets-v12';
  const onLoaded = useTileDeadline(onFailure);
  const credits = [
    link(ABOUT, '© Mapbox'),
    link('https://www.openstreetmap.org/copyright', '© OpenStreetMap'),
    link('https://www.mapbox.com/map-feedback/', t('map.improve')),
  ];
  return (
    <>
      <TileLayer
        url={`https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/256/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(token)}`}
        attribution={credits.join(' ')}
        eventHandlers={{ tileload: onLoaded }}
      />
      <a
        href={ABOUT}
        target="_blank"
        rel="noopener noreferrer"
        style={{ position: 'absolute', left: 6, bottom: 16, zIndex: 1000 }}
      >
        <img src={Asset.fromModule(require('@/assets/mapbox-logo.svg')).uri} alt="Mapbox" width={88} height={23} />
      </a>
    </>
  );
}
