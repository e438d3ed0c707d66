import { i18n } from '@/locales/i18n';
import { toastShown } from '@/store/notices';
import type { Refusal } from './api/base';

/** Reads whatever a call rejected with. */
export function asRefusal(error: unknown): Refusal {
  const { code, fields } = (error ?? {}) as Partial<Refusal>;
  return code && i18n.exists(`problems.${code}`) ? { code, fields } : { code: 'server_error' };
}

/** The cause in the person's language: the first field's fault if one is named, else the refusal's. */
export function refusalText(error: unknown): string {
  const { code, fields = {} } = asRefusal(error);
  const [fault] = Object.values(fields);
  const fieldSaysMore = code === 'invalid' || code === 'too_large' || code === 'unsupported_type';
  return fault && fieldSaysMore ? i18n.t(`faults.${fault}`) : i18n.t(`problems.${code}`);
}

export const showRefusal = (error: unknown) => toastShown(refusalText(error));
