import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const folder = 'frontend/dist/web';

execSync('npx expo export --platform web --output-dir dist/web', {
  cwd: 'frontend',
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
});

const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name));
const named = (pattern: RegExp) => files.find((file) => pattern.test(file))!;
const read = (file: string) => readFileSync(file, 'utf8');

// Expo links every style sheet from the page. Leaflet's belongs with the map, which loads later.
const [page, mapScript] = [named(/index\.html$/), named(/deferred-map-\w+\.js$/)];
const mapStyles = JSON.stringify(read(named(/leaflet-\w+\.css$/)));
writeFileSync(page, read(page).replace(/<link [^>]*leaflet-[^>]*>/g, ''));
writeFileSync(
  mapScript,
  `document.head.appendChild(document.createElement('style')).textContent=${mapStyles};${read(mapScript)}`,
);

// Compressed once here, so that the server only sends files.
for (const file of files.filter((name) => /\.(js|html|ttf)$/.test(name))) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }));
}
