import type { ReachedLimit } from '@nightlife/contract';
import { i18n } from '@/locales/i18n';
import { toastShown } from '@/store/notices';
import type { Refusal } from './api/base';
import { serverTime } from './clock';

/** Reads whatever a call rejected with. */
export function asRefusal(error: unknown): Refusal {
  const { code, fields, limit } = (error ?? {}) as Partial<Refusal>;
  return code && i18n.exists(`problems.${code}`) ? { code, fields, limit } : { code: 'server_error' };
}

/** Whether a link names nothing that the person may see. */
export const isMissing = (error: unknown) => ['not_found', 'invalid'].includes(asRefusal(error).code);

function limitText({ name, allowed, liftsAt }: ReachedLimit): string {
  const minutes = Math.max(1, Math.ceil((Date.parse(liftsAt) - serverTime()) / 60_000));
  const wait = minutes < 60 ? `${minutes} min` : `${Math.ceil(minutes / 60)} h`;
  return `${i18n.t(`limits.${name}`, { allowed })} ${i18n.t('limits.lifts', { wait })}`;
}

/** The cause in the person's language: the first field's fault if one is named, else the refusal's. */
export function refusalText(error: unknown): string {
  const { code, fields = {}, limit } = asRefusal(error);
  if (limit) return limitText(limit);
  const [fault] = Object.values(fields);
  const fieldSaysMore = code === 'invalid' || code === 'too_large' || code === 'unsupported_type';
  return fault && fieldSaysMore ? i18n.t(`faults.${fault}`) : i18n.t(`problems.${code}`);
}

/** What is wrong with one field, if the refusal names it. */
export function faultText(error: unknown, field: string): string | undefined {
  const fault = asRefusal(error).fields?.[field];
  return fault && i18n.t(`faults.${fault}`);
}

export const showRefusal = (error: unknown) => toastShown(refusalText(error));
