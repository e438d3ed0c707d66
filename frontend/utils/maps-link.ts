import type { Point } from '@nightlife/contract/distance';
import { readCoordinates } from './coordinates';

const LINK = /(?:\b(?:https?|maps):\/\/|\bgeo:|\b(?:www\.|maps\.app\.|goo\.gl\/))\S+/i;
// The parameters that hold a marker or a route's end in the links of Google, Apple, Waze and OpenStreetMap.
const MARKERS = ['query', 'q', 'coordinate'];
const DESTINATIONS = ['destination', 'daddr', 'to', 'route'];

/** A parameter may wrap its point: `loc:40.2,-8.4`, `ll.40.2,-8.4`, `40.2,-8.4(Name)`, or the last of several stops. */
const readValue = (value: string | null | undefined) =>
  readCoordinates(
    (value ?? '')
      .split(/;| to:/)
      .at(-1)!
      .replace(/^(loc:|ll\.)|\(.*\)$/g, ''),
  );

const firstOf = (params: URLSearchParams, names: string[]) =>
  names.map((name) => readValue(params.get(name))).find(Boolean);

// Decoded as a parameter is, which unlike decodeURIComponent never throws.
const decode = (text: string) => new URLSearchParams(`text=${text}`).get('text')!;

function destinationOf(path: string, params: URLSearchParams): Point | undefined {
  const lastStop = /\/dir\/[^/]*\/(.*?)(?:\/@|\/data=|\/?$)/.exec(path)?.[1]?.split('/').at(-1);
  // Each stop of a Google route begins with !1m, so a point with another after it is not the destination's.
  const [, lng, lat] = /!2m2!1d(-?[\d.]+)!2d(-?[\d.]+)(?!.*!1m\d)/.exec(path) ?? [];
  return firstOf(params, DESTINATIONS) ?? readValue(decode(lastStop ?? '')) ?? readValue(lat && `${lat},${lng}`);
}

function markerOf(path: string, params: URLSearchParams): Point | undefined {
  // An earlier pair is a place that was open before.
  const [, lat, lng] = [...path.matchAll(/!3d(-?[\d.]+)!4d(-?[\d.]+)/g)].at(-1) ?? [];
  const inPath = /\/(?:place|search)\/([^/]+)|^geo:([^;]+)/i.exec(path);
  return (
    readValue(lat && `${lat},${lng}`) ??
    firstOf(params, MARKERS) ??
    readValue(decode(inPath?.[1] ?? inPath?.[2] ?? '')) ??
    readValue(`${params.get('mlat')},${params.get('mlon')}`) ??
    // For Google `ll`, like `@`, is only the middle of the view.
    (/google\./i.test(path) ? undefined : readValue(params.get('ll')))
  );
}

/** The point in pasted coordinates or a maps link, or why that link has none. Other text gives nothing. */
export function readPasted(text: string): Point | 'noPoint' | 'route' | undefined {
  const link = LINK.exec(text)?.[0];
  if (!link) return readCoordinates(text);
  const [path = '', query] = link.split(/[?#]/);
  const params = new URLSearchParams(query);
  if (/\/dir(ections)?(\/|$)/.test(path) || DESTINATIONS.some((name) => params.has(name)))
    return destinationOf(path, params) ?? 'route';
  return markerOf(path, params) ?? 'noPoint';
}
