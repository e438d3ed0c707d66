import { LANGUAGE_NAMES, LEGAL_PAGES, type Language, type LegalPage } from '@nightlife/contract';
import { html } from 'hono/html';
import { htmlPage } from '@/foundation/html-page';
import type { Settings } from '@/foundation/settings';
import { english } from './legal-text.en';
import { portuguese } from './legal-text.pt';

const STYLE = `
main { display: grid; gap: 12px; max-width: 720px; }
p, ul { margin: 8px 0 0; }
nav { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 20px; }
`;

const block = (text: string | string[]) =>
  Array.isArray(text)
    ? html`<ul>
        ${text.map((item) => html`<li>${item}</li>`)}
      </ul>`
    : html`<p>${text}</p>`;

export function legalPage(name: LegalPage, lang: Language, operator: Settings['operator']): string {
  const [text, otherLanguage] = lang === 'en' ? ([english, 'pt-PT'] as const) : ([portuguese, 'en'] as const);
  const { title, parts } = text.pages[name];
  const who = [operator.name, operator.contact].filter((line) => line !== undefined);
  const sections = [...parts, [text.operator, ...(who.length > 0 ? who : [text.noOperator])]];
  const others = LEGAL_PAGES.filter((other) => other !== name);
  const content = html`<h1>${title}</h1>
    ${sections.map(
      ([heading, ...blocks]) =>
        html`<section>
          <h2>${heading}</h2>
          ${blocks.map(block)}
        </section>`,
    )}
    ${name === 'delete-account' ? html`<a class="button" href="/profile">${text.openProfile}</a>` : ''}
    <nav>
      ${others.map((other) => html`<a href="/legal/${other}?lang=${lang}">${text.pages[other].title}</a>`)}
      <a href="?lang=${otherLanguage}" lang="${otherLanguage}">${LANGUAGE_NAMES[otherLanguage]}</a>
    </nav>`;
  return htmlPage({ lang, title, style: STYLE, content });
}
