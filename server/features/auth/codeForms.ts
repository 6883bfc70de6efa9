// The forms by which a page has someone prove an address: the address, its code, and at times a birth date.
import escapeHtml from 'escape-html';
import type { Language } from '../../../domain/common/language';
import { SIGN_IN_TEXTS } from '../../../locales/server/signIn';
import type { Context } from '../../platform/context/Context';
import { Refusal } from '../../platform/refusals/Refusal';

/** What was sent and refused. */
export interface Failure {
  refusal: Refusal;
  typed: { address?: string; code: string };
}

export interface FormView {
  language: Language;
  failure?: Failure;
}

/** Any other error is thrown on. */
export function failureOf(ctx: Context, error: unknown, typed: Failure['typed']): Failure {
  if (!(error instanceof Refusal)) throw error;
  if (error.cause) ctx.log.error({ err: error }, 'a code was not sent');
  return { refusal: error, typed };
}

const errorLine = ({ language, failure }: FormView) =>
  failure ? `<p class="error" id="error" role="alert">${escapeHtml(failure.refusal.reasons[language])}.</p>` : '';

function field(name: string, label: string, attributes: string, view: FormView): string {
  const invalid = view.failure ? 'aria-invalid="true" aria-describedby="error"' : '';
  return `<label for="${name}">${label}</label><input id="${name}" name="${name}" required ${attributes} ${invalid}>${errorLine(view)}`;
}

const ADDRESS_INPUTS = {
  email: 'type="email" autocomplete="email"',
  phone: 'type="tel" autocomplete="tel" placeholder="0812 3456 7890"',
  either: 'inputmode="email" autocomplete="username" autocapitalize="none" spellcheck="false"',
};

export function addressForm({ codes }: Context, view: FormView, { isFocused = true } = {}): string {
  const texts = SIGN_IN_TEXTS[view.language];
  const kind = codes.senders.email ? (codes.senders.phone ? 'either' : 'email') : 'phone';
  const value = escapeHtml(view.failure?.typed.address ?? '');
  const attributes = `${ADDRESS_INPUTS[kind]} maxlength="254" value="${value}" ${isFocused ? 'autofocus' : ''}`;
  return `<form method="post">${field('address', texts.address[kind], attributes, view)}<button>${texts.send}</button></form>`;
}

function birthDateForm({ language, failure }: Required<FormView>, button: string): string {
  const texts = SIGN_IN_TEXTS[language];
  const view = failure.refusal.code === 'birth_date_needed' ? { language } : { language, failure };
  return `<p>${texts.whyBirthDate}</p><form method="post"><input type="hidden" name="code" value="${escapeHtml(failure.typed.code)}">
${field('birthDate', texts.birthDate, 'type="date" autocomplete="bday" autofocus', view)}${button}</form>
<p class="small">${texts.notYours}</p>`;
}

/** Asks for the code that was sent to this address, or for what else its account calls for. */
export function proofForm({ language, failure }: FormView, address: string, button: string): string {
  const texts = SIGN_IN_TEXTS[language];
  if (failure?.refusal.code === 'ask_the_desk') return errorLine({ language, failure });
  if (failure?.refusal.code.includes('birth_date')) return birthDateForm({ language, failure }, button);
  const input = field('code', texts.code, 'inputmode="numeric" autocomplete="one-time-code" maxlength="16" autofocus', {
    language,
    failure,
  });
  return `<p>${texts.sentTo} <strong>${escapeHtml(address)}</strong>.</p>
<form method="post">${input}${button}</form>
<form method="post"><button class="quiet" name="address" value="${escapeHtml(address)}">${texts.resend}</button></form>`;
}

/** The code was right, and the account calls for more. */
export const isPastCode = ({ failure }: FormView) => /birth_date|ask_the_desk/.test(failure?.refusal.code ?? '');
