import { TOUCH, type Palette } from '@/styles/theme';
import { DOT } from '@/utils/name-placing';

const FAMILY = 'system-ui, sans-serif';

export const NAME_LOOKS = {
  city: { font: `800 14px ${FAMILY}`, height: 18 },
  town: { font: `700 12px ${FAMILY}`, height: 16 },
  area: { font: `italic 600 12px ${FAMILY}`, height: 16 },
  spot: { font: `500 11px ${FAMILY}`, height: 14 },
};

export const mapStyle = (palette: Palette) => `
.venue-map { flex: 1; display: flex; isolation: isolate }
.venue-map .leaflet-container { flex: 1; background: ${palette.sea}; font-family: ${FAMILY} }
.venue-map .leaflet-container .leaflet-bar { overflow: hidden; border: 1px solid ${palette.outline}; border-radius: 14px }
.venue-map .leaflet-container .leaflet-bar a { width: ${TOUCH}px; height: ${TOUCH}px; line-height: ${TOUCH}px; border-color: ${palette.divider}; background: ${palette.surface}; color: ${palette.action} }
.venue-map .leaflet-container .leaflet-control-attribution { border-top-left-radius: 8px; background: ${palette.surface}; color: ${palette.hint}; font-size: 11px }
.venue-map .leaflet-control-attribution a { color: ${palette.action}; text-decoration: underline }
.map-mark { display: grid; place-items: center }
.map-mark span, .map-here { box-sizing: border-box; border-radius: 50%; box-shadow: 0 1px 4px ${palette.scrim} }
.map-mark span { display: grid; place-items: center; border: 2px solid ${palette.onHighlight}; background: ${palette.highlight}; color: ${palette.onHighlight}; font: 800 13px ${FAMILY} }
.map-mark span:empty::before { content: ''; width: 7px; height: 7px; border-radius: 50%; background: currentColor }
.map-mark:active span { opacity: 0.7 }
.map-here { border: 3px solid ${palette.onAction}; background: ${palette.action} }
.map-name { position: absolute; display: flex; align-items: center; justify-content: center; white-space: nowrap; color: ${palette.hint}; text-shadow: 0 0 3px ${palette.land}, 0 0 3px ${palette.land} }
.map-name.city, .map-name.town { color: ${palette.text} }
.map-name.spot { justify-content: space-between }
.map-name.spot::before { content: ''; width: ${DOT}px; height: ${DOT}px; border-radius: 50%; background: ${palette.outline} }
`;
