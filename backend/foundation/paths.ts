import { fileURLToPath } from 'node:url';

// Both this file and the built command are one folder below `backend`.
const fromBackend = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_FOLDER = fromBackend('database/migrations');
export const WEB_APP_FOLDER = fromBackend('../frontend/dist/web');
export const COMPILED_GAZETTEER = fromBackend('dist/gazetteer.bin');
export const dataFile = (name: string) => fromBackend(`data/${name}`);
