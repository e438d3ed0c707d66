import { PALETTES, type Palette } from '@nightlife/contract/palette';

const variables = (palette: Palette) =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join('');

export const PAGE_STYLE = `
:root { color-scheme: light dark; ${variables(PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(PALETTES.dark)} } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.4 -apple-system, 'Segoe UI', Roboto, sans-serif; }
header { background: var(--chrome); color: var(--onChrome); padding: 18px; text-align: center; font-size: 20px; font-weight: 800; }
main { max-width: 440px; margin: 0 auto; padding: 20px 16px; }
nav { display: flex; gap: 8px; margin-bottom: 16px; }
nav a { flex: 1; border-radius: 22px; border: 1px solid var(--outline); background: var(--surface); }
nav a[aria-current], .button { background: var(--action); color: var(--onAction); }
section { background: var(--surface); border: 1px solid var(--outline); border-radius: 20px; padding: 20px; }
h1 { margin: 0 0 8px; font-size: 22px; font-weight: 800; }
label { display: block; margin: 14px 0 6px; font-size: 14px; font-weight: 700; }
input { width: 100%; min-height: 48px; padding: 0 14px; font: inherit; color: inherit; background: var(--page); border: 1px solid var(--outline); border-radius: 14px; }
small { display: block; margin-top: 4px; color: var(--hint); font-size: 13px; }
a { display: grid; place-items: center; min-height: 44px; color: var(--action); font-weight: 700; text-decoration: none; }
.button { width: 100%; min-height: 48px; margin-top: 20px; border: 0; border-radius: 14px; font: inherit; font-weight: 700; cursor: pointer; }
a:active, .button:active { opacity: 0.7; }
[role='alert'] { color: var(--danger); font-weight: 600; }
code { display: block; padding: 16px 4px; border-radius: 12px; background: var(--tint); font-size: 18px; font-weight: 700; text-align: center; user-select: all; }
`;
