import { API_PREFIX, type SignInMode, type SignInRequest } from '@nightlife/contract';
import { html } from 'hono/html';
import { htmlPage, PAGE_POLICY, type Markup } from '@/foundation/html-page';
import { PAGE_STYLE } from './hosted-page-style';
import { textFor } from './hosted-page-text';
import { siteOf } from './redirects';

export type FormMistake = 'badUsername' | 'badPassword' | 'commonPassword' | 'wrong' | 'taken' | 'paused' | 'busy';

interface FailedForm {
  mistake: FormMistake;
  username: string;
  recoveryCode: string;
}

export function pageHeaders(redirect: URL) {
  // Browsers apply form-action to the redirect that follows the form too.
  const target = redirect.protocol.startsWith('http') ? siteOf(redirect) : redirect.protocol;
  return {
    'content-security-policy': `${PAGE_POLICY}; form-action 'self' ${target}`,
    'referrer-policy': 'no-referrer',
  };
}

const page = (lang: string, title: string, content: Markup) => htmlPage({ lang, title, style: PAGE_STYLE, content });

function field(name: string, label: string, attributes: Markup, hint?: string): Markup {
  return html`<label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      required
      autocapitalize="none"
      spellcheck="false"
      ${attributes}
      ${hint ? html`aria-describedby="${name}-hint"` : ''}
    />
    ${hint ? html`<small id="${name}-hint">${hint}</small>` : ''}`;
}

export function formPage(mode: SignInMode, flow: SignInRequest, failed?: FailedForm): string {
  const text = textFor(flow.lang);
  const link = (to: SignInMode, label: string = text[to]) =>
    html`<a
      href="${API_PREFIX}/auth/sign-in?${new URLSearchParams({ ...flow, mode: to }).toString()}"
      ${to === mode ? html`aria-current="page"` : ''}
      >${label}</a
    >`;
  const mistake = failed && text[mode === 'recover' && failed.mistake === 'wrong' ? 'wrongCode' : failed.mistake];

  const fields = [
    ...Object.entries(flow).map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`),
    field(
      'username',
      text.username,
      html`autocomplete="username" value="${failed?.username}"`,
      mode === 'sign-up' ? text.usernameHint : undefined,
    ),
    mode === 'recover'
      ? field('recoveryCode', text.recoveryCode, html`autocomplete="off" value="${failed?.recoveryCode}"`)
      : '',
    mode === 'sign-in'
      ? field('password', text.password, html`type="password" autocomplete="current-password"`)
      : field(
          'password',
          mode === 'recover' ? text.newPassword : text.password,
          html`type="password" autocomplete="new-password"`,
          text.passwordHint,
        ),
  ];

  return page(
    text.lang,
    text[mode],
    html`<nav>${link('sign-in')}${link('sign-up')}</nav>
      <section>
        <h1>${text[mode]}</h1>
        ${mistake ? html`<p role="alert">${mistake}</p>` : ''}
        <form method="post" action="${API_PREFIX}/auth/${mode}">
          ${fields}<button class="button">${text[mode]}</button>
        </form>
      </section>
      ${mode === 'sign-in' ? link('recover', text.forgot) : ''}`,
  );
}

export function recoveryCodePage(flow: SignInRequest, recoveryCode: string, continueUrl: string): string {
  const text = textFor(flow.lang);
  return page(
    text.lang,
    text.saveCode,
    html`<section>
      <h1>${text.saveCode}</h1>
      <p>${text.saveCodeWhy}</p>
      <code id="recovery-code">${recoveryCode}</code>
      <a class="button" href="${continueUrl}">${text.continue}</a>
    </section>`,
  );
}
