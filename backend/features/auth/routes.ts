import {
  password as passwordRule,
  signInRequest,
  username as usernameRule,
  type SignInMode,
  type SignInRequest,
} from '@nightlife/contract';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { sessions } from '@/database/schema';
import type { Call, Services, SomeHandlers } from '@/features/routing';
import { invalid, LimitReached, Problem } from '@/foundation/problem';
import { isCommonPassword } from './common-passwords';
import { checkPassword, createAccount, recoverAccount, type Admission } from './credentials';
import { formPage, pageHeaders, recoveryCodePage, type FormMistake } from './hosted-page';
import { withLockout } from './lockout';
import { allowedRedirect } from './redirects';
import { hashRecoveryCode } from './secrets';
import { issueSignInCode, redeemSignInCode } from './sessions';

type FormCall = Call<'signIn' | 'signUp' | 'recover'>;

const MISTAKE_STATUS: Record<FormMistake, number> = {
  badUsername: 400,
  badPassword: 400,
  commonPassword: 400,
  wrong: 401,
  taken: 409,
  paused: 429,
  busy: 429,
};

export function authRoutes({ db, settings, events, limit, monitor, addressOf }: Services) {
  function beginPage(flow: SignInRequest, reply: FastifyReply): URL {
    const target = allowedRedirect(flow.redirect_uri, settings);
    if (!target) {
      throw new Problem('invalid', `redirect_uri must be the app's. Open it at ${settings.publicUrl}.`, {
        redirect_uri: 'invalid',
      });
    }
    reply.headers(pageHeaders(target));
    return target;
  }

  async function admit(mode: SignInMode, { body, request }: FormCall): Promise<Admission | FormMistake> {
    const username = usernameRule.safeParse(body.username).data;
    const password = passwordRule.safeParse(body.password).data;
    if (!username) return mode === 'sign-up' ? 'badUsername' : 'wrong';
    const address = addressOf(request);
    const form = JSON.stringify([mode, body.state, body.code_challenge, hashRecoveryCode(body.recoveryCode)]);
    const charge = () => limit(mode === 'sign-in' ? 'passwordCheck' : 'newPassword', address);
    const attempt = password ? { username, password, form, charge } : undefined;

    if (mode === 'sign-in')
      return withLockout(db, ['password', username, address], async () => attempt && checkPassword(db, attempt));
    if (!attempt) return 'badPassword';
    if (isCommonPassword(attempt.password, username)) return 'commonPassword';
    if (mode === 'sign-up') return createAccount(db, attempt);
    return withLockout(db, ['recovery code', username, address], () =>
      recoverAccount(db, attempt, body.recoveryCode, events.disconnectUser),
    );
  }

  const submit = (mode: SignInMode) => async (call: FormCall) => {
    const { body, reply } = call;
    const flow = signInRequest.parse(body);
    const target = beginPage(flow, reply);
    const admission = await admit(mode, call).catch((error: unknown) => {
      if (!(error instanceof LimitReached)) throw error;
      monitor.limitHit(error.limitName);
      reply.header('retry-after', error.retryAfterSeconds);
      return 'busy' as const;
    });
    if (typeof admission === 'string') {
      if (admission === 'paused') monitor.limitHit('lockout');
      reply.status(MISTAKE_STATUS[admission]);
      return formPage(mode, flow, { mistake: admission, username: body.username, recoveryCode: body.recoveryCode });
    }

    target.searchParams.set('code', await issueSignInCode(db, admission.userId, flow.code_challenge));
    target.searchParams.set('state', flow.state);
    if (admission.recoveryCode) return recoveryCodePage(flow, admission.recoveryCode, target.href);
    reply.status(303).header('location', target.href);
    return '';
  };

  return {
    signInPage({ query: { mode, ...flow }, reply }) {
      beginPage(flow, reply);
      return formPage(mode, flow);
    },
    signIn: submit('sign-in'),
    signUp: submit('sign-up'),
    recover: submit('recover'),
    async openSession({ body }) {
      const token = await redeemSignInCode(db, body.code, body.codeVerifier);
      if (!token) throw invalid({ code: 'invalid' }, 'no_session');
      return { token };
    },
    async closeSession({ viewer }) {
      await db.delete(sessions).where(eq(sessions.tokenHash, viewer.sessionHash));
      events.disconnectSession(viewer.sessionHash);
    },
  } satisfies SomeHandlers;
}
