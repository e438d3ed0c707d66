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
import { invalid, Problem } from '@/foundation/problem';
import { checkPassword, createAccount, recoverAccount, type Admission } from './credentials';
import { formPage, pageHeaders, recoveryCodePage, type FormMistake } from './hosted-page';
import { withLockout } from './lockout';
import { allowedRedirect } from './redirects';
import { issueSignInCode, redeemSignInCode } from './sessions';

type FormCall = Call<'signIn' | 'signUp' | 'recover'>;

const MISTAKE_STATUS: Record<FormMistake, number> = {
  badUsername: 400,
  badPassword: 400,
  wrong: 401,
  taken: 409,
  paused: 429,
};

export function authRoutes({ db, settings, events }: Services) {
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
    if (mode === 'sign-in')
      return withLockout(db, username, request.ip, async () =>
        password ? checkPassword(db, username, password) : undefined,
      );
    if (!password) return 'badPassword';
    if (mode === 'sign-up') return createAccount(db, username, password);

    const recovered = await withLockout(db, username, request.ip, () =>
      recoverAccount(db, username, body.recoveryCode, password),
    );
    if (typeof recovered !== 'string') events.disconnectUser(recovered.userId);
    return recovered;
  }

  const submit = (mode: SignInMode) => async (call: FormCall) => {
    const { body, reply } = call;
    const flow = signInRequest.parse(body);
    const target = beginPage(flow, reply);
    const admission = await admit(mode, call);
    if (typeof admission === 'string') {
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
