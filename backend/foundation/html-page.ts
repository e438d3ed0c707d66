import { APP_NAME } from '@nightlife/contract';
import { PALETTES, type Palette } from '@nightlife/contract/palette';
import { html, raw } from 'hono/html';

/** An `html` template escapes every value that is not itself a template. */
export type Markup = ReturnType<typeof html>;

const variables = (palette: Palette) =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join('');

const COMMON_STYLE = `
:root { color-scheme: light dark; ${variables(PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(PALETTES.dark)} } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.4 -apple-system, 'Segoe UI', Roboto, sans-serif; overflow-wrap: anywhere; }
header { background: var(--chrome); color: var(--onChrome); padding: 18px; text-align: center; font-size: 20px; font-weight: 800; }
main { max-width: 440px; margin: 0 auto; padding: 20px 16px; }
section { background: var(--surface); border: 1px solid var(--outline); border-radius: 20px; padding: 20px; }
h1 { margin: 0 0 8px; font-size: 22px; font-weight: 800; }
h2 { margin: 0 0 8px; font-size: 17px; font-weight: 800; }
a { display: grid; place-items: center; min-height: 44px; color: var(--action); font-weight: 700; text-decoration: none; }
.button { width: 100%; min-height: 48px; margin-top: 20px; border: 0; border-radius: 14px; background: var(--action); color: var(--onAction); font: inherit; font-weight: 700; text-align: center; cursor: pointer; }
a:active, .button:active { opacity: 0.7; }
`;

/** What every page of the server forbids. Each adds what it needs. */
export const PAGE_POLICY = `default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; frame-ancestors 'none'; base-uri 'none'`;

interface HtmlPage {
  lang: string;
  title: string;
  style: string;
  head?: Markup;
  content: Markup;
}

/** A page that the server draws itself, in the app's look. */
export function htmlPage({ lang, title, style, head, content }: HtmlPage): string {
  return String(
    html`<!doctype html>
      <html lang="${lang}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} · ${APP_NAME}</title>
          <link rel="icon" href="/icons/180.png" />
          ${head}
          <style>
            ${raw(COMMON_STYLE + style)}
          </style>
        </head>
        <body>
          <header>${APP_NAME}</header>
          <main>${content}</main>
        </body>
      </html>`,
  );
}
