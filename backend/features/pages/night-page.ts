import { hash } from 'node:crypto';
import { APP_NAME, IN_APP_PREFIX, SESSION_KEY, type Language } from '@nightlife/contract';
import { directionsLink, systemOfBrowser } from '@nightlife/contract/directions';
import { html, raw } from 'hono/html';
import { htmlPage, PAGE_POLICY, type Markup } from '@/foundation/html-page';
import { NIGHT_PAGE_TEXT } from './night-page-text';
import type { SharedNight } from './shared-night';

// Only the browser knows whether its reader is signed in. The page of a night that is not public is the same for every
// link, so it learns from this script which night to come back to.
const SCRIPT = `
const inApp = '${IN_APP_PREFIX}' + location.pathname + location.search;
addEventListener('DOMContentLoaded', () => document.querySelector('[href="/"]')?.setAttribute('href', inApp));
if (localStorage.getItem('${SESSION_KEY}')) {
  document.documentElement.hidden = true;
  location.replace(inApp);
}`;

export const NIGHT_PAGE_HEADERS = {
  'content-security-policy': `${PAGE_POLICY}; script-src 'sha256-${hash('sha256', SCRIPT, 'base64')}'`,
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex',
};

const STYLE = `
main { display: grid; gap: 12px; max-width: 560px; padding-bottom: 0; }
h1, p { margin: 0; }
img { width: 100%; height: min(52vh, 520px); object-fit: contain; border-radius: 20px; background: var(--chrome); }
.text { white-space: pre-line; }
.outlined { margin-top: 12px; border: 1.5px solid var(--action); background: none; color: var(--action); }
[role='status'] { padding: 8px 12px; border-radius: 12px; background: var(--banner); color: var(--onBanner); font-weight: 700; }
footer { position: sticky; bottom: 0; padding: 10px 0 14px; background: var(--page); }
footer .button { margin: 0; min-height: 52px; }
`;

function page(lang: Language, tags: Record<string, string> & { title: string }, content: Markup) {
  const head = html`<meta name="robots" content="noindex" />
    <meta name="twitter:card" content="${tags.image ? 'summary_large_image' : 'summary'}" />
    ${Object.entries({ type: 'website', site_name: APP_NAME, ...tags }).map(
      ([name, value]) => html`<meta property="og:${name}" content="${value}" />`,
    )}
    ${raw(`<script>${SCRIPT}</script>`)}`;
  return htmlPage({ lang, title: tags.title, style: STYLE, head, content });
}

function timeText(language: Language, { localStart, localEnd, timeZone, weeklyOn }: SharedNight): string {
  const { locale, azores, everyWeekday } = NIGHT_PAGE_TEXT[language];
  // A wall clock is read and written as UTC, so that no zone shifts it.
  const day = new Date(`${localStart}Z`).toLocaleDateString(locale, { timeZone: 'UTC', dateStyle: 'full' });
  const span = `${day}, ${localStart.slice(11)} – ${localEnd.slice(11)}${timeZone === 'Atlantic/Azores' ? ` ${azores}` : ''}`;
  return weeklyOn === null ? span : `${span} · ${everyWeekday.split('|')[weeklyOn]}`;
}

export function nightPage(language: Language, night: SharedNight, reader: { site: string; userAgent: string }): string {
  const text = NIGHT_PAGE_TEXT[language];
  const { title, venueName, address, description, lineup, path } = night;
  const time = timeText(language, night);
  const notices = [night.isOtherDate && text.otherDate, night.ended && text.ended].filter(Boolean);
  const tags = {
    title,
    description: [time, venueName, address].filter(Boolean).join(' · '),
    image: reader.site + night.posterUrl,
    url: reader.site + path,
  };
  return page(
    language,
    tags,
    html`${notices.map((notice) => html`<p role="status">${notice}</p>`)}
      <img src="${night.posterUrl}" alt="${text.poster}" />
      <h1>${title}</h1>
      <p><time datetime="${night.startAt}">${time}</time></p>
      ${description ? html`<p class="text">${description}</p>` : ''}
      <section>
        <h2>${venueName}</h2>
        <p>${address}</p>
        <a class="button outlined" rel="noreferrer" href="${directionsLink(night, systemOfBrowser(reader.userAgent))}"
          >${text.directions}</a
        >
      </section>
      ${
        lineup.length > 0
          ? html`<section>
              <h2>${text.lineup}</h2>
              ${lineup.map((name) => html`<p>${name}</p>`)}
            </section>`
          : ''
      }
      <footer><a class="button" href="${IN_APP_PREFIX + path}">${text.seeWho}</a></footer>`,
  );
}

/** It holds nothing of the link, so it is the same whether or not the night exists. */
export function pageWithoutNight(language: Language, why: 'closed' | 'failed'): string {
  const text = NIGHT_PAGE_TEXT[language];
  const title = text[`${why}Title`];
  return page(
    language,
    { title },
    html`<h1>${title}</h1>
      <p>${text[why]}</p>
      <footer><a class="button" href="/">${text.signIn}</a></footer>`,
  );
}
