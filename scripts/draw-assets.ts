// Draws the app's icons and cuts the Ionicons font down to the icons in use. Run it after adding a name to icons.json.
import { readFileSync, writeFileSync } from 'node:fs';
import { PALETTES } from '@nightlife/contract/palette';
import sharp from 'sharp';
// @ts-expect-error It ships no types.
import subsetFont from 'subset-font';

const assets = 'frontend/assets';
const ionicons = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8')) as Record<string, number>;

const allGlyphs = readJson(`${ionicons}/glyphmaps/Ionicons.json`);
const glyphs = Object.fromEntries(
  Object.keys(readJson(`${assets}/icons.json`)).map((name) => [name, allGlyphs[name]!]),
);
writeFileSync(`${assets}/icons.json`, `${JSON.stringify(glyphs, null, 2)}\n`);
writeFileSync(
  `${assets}/icons.ttf`,
  await subsetFont(readFileSync(`${ionicons}/Fonts/Ionicons.ttf`), String.fromCodePoint(...Object.values(glyphs))),
);

// A map pin that holds a crescent moon, within the part that Android's masks keep.
const { chrome, highlight, page } = PALETTES.light;
const PIN = 'M512 790C420 670 312 570 312 440a200 200 0 0 1 400 0C712 570 604 670 512 790Z';
const moon = (lit: string, dark: string) =>
  `<circle cx="512" cy="440" r="122" fill="${lit}"/><circle cx="566" cy="400" r="98" fill="${dark}"/>`;
const draw = (viewBox: string, mark = `<path d="${PIN}" fill="${highlight}"/>${moon(page, highlight)}`) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${mark}</svg>`,
    ),
  );
await draw('0 0 1024 1024').png({ palette: true }).toFile(`${assets}/mark.png`);
await draw('112 112 800 800').flatten({ background: chrome }).png().toFile(`${assets}/icon.png`);

// Android draws a notification's icon from its opacity alone, so the moon is a hole.
const silhouette = `<mask id="moon"><path d="${PIN}" fill="#fff"/>${moon('#000', '#fff')}</mask>
<path d="${PIN}" fill="#fff" mask="url(#moon)"/>`;
await draw('192 195 640 640', silhouette).resize(96).png().toFile(`${assets}/notification-icon.png`);

for (const size of [180, 192, 512])
  await draw('112 112 800 800')
    .resize(size)
    .flatten({ background: chrome })
    .png({ palette: true })
    .toFile(`frontend/public/icons/${size}.png`);
