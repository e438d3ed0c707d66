import { createHash, randomBytes } from 'node:crypto';
import { io } from 'socket.io-client';
import { samplePoster } from '../demo/sample-poster';
import { checkAgainstContract } from './contract-check';

// A client of a running server, for the API tests, the fault tests and the browser tests alike.

export const PASSWORD = 'a test password';
export const COIMBRA = { lat: 40.2094, lng: -8.4198 };
export const PORTO = { lat: 41.1472, lng: -8.6144 };
export const LISBOA = { lat: 38.7131, lng: -9.1447 };
export const PONTA_DELGADA = { lat: 37.7392, lng: -25.6622 };
export const kmNorthOf = ({ lat, lng }, km) => ({ lat: lat + km / 111.195, lng });
export const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

export function signInFlow() {
  const verifier = randomBytes(32).toString('base64url');
  const code_challenge = createHash('sha256').update(verifier).digest('base64url');
  return { verifier, params: { redirect_uri: 'nightlife://auth', state: 'some state', code_challenge, lang: 'en' } };
}

export class Caller {
  constructor(url, token) {
    Object.assign(this, { url, token });
  }

  async send(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
    const response = await fetch(`${this.url}/api/v1${path}`, {
      method,
      redirect: 'manual',
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    const json = response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined;
    checkAgainstContract(method, path, response.status, json);
    return { status: response.status, headers: response.headers, text, body: json, error: json?.error };
  }

  async ok(method, path, body) {
    const response = await this.send(method, path, body);
    if (response.status >= 300) throw new Error(`${method} ${path} gave ${response.status}: ${response.text}`);
    return response.body;
  }

  get = (path) => this.ok('GET', path);
  post = (path, body) => this.ok('POST', path, body);
  patch = (path, body) => this.ok('PATCH', path, body);
  delete = (path) => this.ok('DELETE', path);
  list = async (path) => (await this.get(path)).items;
  alertKinds = async () => (await this.list('/notifications')).map(({ kind }) => kind);
  go = (night, date) => this.post(`/nights/${night.id}/going${date ? `?occurrenceDate=${date}` : ''}`);

  upload(bytes, type = 'image/jpeg') {
    const form = new FormData();
    form.set('file', new Blob([bytes], { type }), 'poster.jpg');
    return this.send('POST', '/posters', form);
  }

  async nightBody(fields) {
    this.posterUrl ??= (await this.upload(await samplePoster(1))).body.posterUrl;
    return {
      title: 'Test night',
      type: 'party',
      posterUrl: this.posterUrl,
      venueName: 'Test venue',
      ...COIMBRA,
      startAt: inHours(3),
      status: 'published',
      ...fields,
    };
  }

  async publish(fields) {
    return this.post('/nights', await this.nightBody(fields));
  }

  report = (night, reason = 'Not real') => this.post(`/nights/${night.id}/report`, { reason });

  async befriend(other) {
    const { requestId } = await this.post('/friends/requests', { userId: other.id });
    await other.patch(`/friends/requests/${requestId}`, { status: 'accepted' });
  }

  /** Connects a socket whose `heard` lists every event, as `[name, payload]`. */
  async connect(options) {
    const socket = io(this.url, {
      transports: ['websocket'],
      auth: { token: this.token },
      reconnection: false,
      forceNew: true,
      ...options,
    });
    socket.heard = [];
    socket.onAny((...event) => socket.heard.push(event));
    socket.watch = (...nights) => socket.emitWithAck('going:watch', { nightIds: nights.map(({ id }) => id) });
    socket.lastUpdate = () => socket.heard.findLast(([name]) => name === 'going:update')?.[1];
    await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
    return socket;
  }
}

export class Site extends Caller {
  static async at(url) {
    const site = new Site(url);
    site.cities = Object.fromEntries((await site.list('/cities')).map((city) => [city.name, city.id]));
    site.universities = Object.fromEntries((await site.list('/universities')).map((row) => [row.shortName, row.id]));
    return site;
  }

  /** Submits a form of the hosted page, and reads what a browser would get from it. */
  async submit(mode, fields, headers) {
    const { verifier, params } = signInFlow();
    const response = await this.send(
      'POST',
      `/auth/${mode}`,
      new URLSearchParams({ ...params, password: PASSWORD, ...fields }),
      headers,
    );
    const link =
      response.headers.get('location') ??
      /class="button" href="([^"]+)"/.exec(response.text)?.[1].replaceAll('&amp;', '&');
    const recoveryCode = /id="recovery-code">([^<]+)/.exec(response.text)?.[1];
    return {
      ...response,
      link,
      recoveryCode,
      grant: link && { code: new URL(link).searchParams.get('code'), codeVerifier: verifier },
    };
  }

  async enter(mode, username) {
    const { grant, recoveryCode } = await this.submit(mode, { username });
    const { token } = await this.post('/auth/session', grant);
    return Object.assign(new Caller(this.url, token), { username, recoveryCode });
  }

  account = (username = `user-${randomBytes(6).toString('hex')}`) => this.enter('sign-up', username);

  async member({ name = 'Test Person', university, city = 'Coimbra', ...profile } = {}) {
    const person = await this.account();
    const place = { universityId: this.universities[university] ?? null, cityId: this.cities[city] ?? null };
    const { id } = await person.patch('/me', { displayName: name, birthDate: '2003-03-03', ...place, ...profile });
    return Object.assign(person, { id, name });
  }

  members = (count, profile) => Promise.all(Array.from({ length: count }, () => this.member(profile)));

  async organizer(profile) {
    const person = await this.member({ name: 'Test Organizer', ...profile });
    await person.post('/me/organizer', { acceptTerms: true });
    return person;
  }
}
