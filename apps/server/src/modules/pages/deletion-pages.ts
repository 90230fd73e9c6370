import { ERROR_STATUSES } from '@tebdila/domain/errors';
import type { Language } from '@tebdila/domain/languages';
import { CODE_TTL_MINUTES } from '@tebdila/domain/limits';
import { codeSchema, contactSchema } from '@tebdila/domain/schemas/auth';
import { DELETION_EFFECT_NAMES } from '@tebdila/locales/legal-texts';
import { getTranslator, isFieldErrorCode } from '@tebdila/locales/translator';
import { ZodError } from 'zod';

import type { Context } from '../../context';
import { mapToDomainError } from '../../error-mapping';
import { deleteAccount } from '../account-deletion/account-deletion-operations';
import { requestCode } from '../auth/code-operations';
import { verifyDeletionCode } from '../auth/deletion-codes';
import type { WebPage } from './page-replies';
import { compileTemplate, renderOutcome } from './page-templates';

export const DELETION_PAGE_PATH = '/delete-account';
export const DELETION_CONFIRMATION_PATH = '/delete-account/confirm';

const LEFT_TO_RIGHT_MARK = '\u200E';
const CHECK_ICON_PATH = 'M20 6 9 17l-5-5';

const renderDeletionForm = compileTemplate(`
<h1><%= it.t('accountDeletion.title') %></h1>
<% if (it.errorMessage) { %><p class="notice error" role="alert"><%= it.errorMessage %></p><% } %>
<% if (it.step === 'contact') { %>
<form class="card" method="post" action="${DELETION_PAGE_PATH}?lang=<%= it.language %>">
  <p class="muted"><%= it.t('web.deletionIntro') %></p>
  <label><%= it.t('web.contactLabel') %>
    <input name="contact" value="<%= it.contact %>" dir="ltr" autocomplete="username" autocapitalize="none" required>
  </label>
  <button class="button"><%= it.t('web.sendCode') %></button>
</form>
<% } else { %>
<form class="card" method="post" action="${DELETION_CONFIRMATION_PATH}?lang=<%= it.language %>">
  <p class="muted"><%= it.t('web.codeIntro', { contact: it.contactInSentence, minuteCount: ${CODE_TTL_MINUTES} }) %></p>
  <input type="hidden" name="contact" value="<%= it.contact %>">
  <label><%= it.t('web.codeLabel') %>
    <input name="code" dir="ltr" inputmode="numeric" autocomplete="one-time-code" required>
  </label>
  <button class="button danger"><%= it.t('accountDeletion.confirm') %></button>
  <a class="button link" href="${DELETION_PAGE_PATH}?lang=<%= it.language %>"><%= it.t('web.startAgain') %></a>
</form>
<% } %>
<div class="card">
  <h2><%= it.t('accountDeletion.heading') %></h2>
  <% for (const { title, text } of it.effects) { %>
  <div><b><%= title %></b><p class="muted"><%= text %></p></div>
  <% } %>
</div>`);

interface DeletionForm {
  step: 'contact' | 'code';
  language: Language;
  contact: string;
  status?: number;
  errorMessage?: string;
}

export function buildDeletionFormPage(form: DeletionForm): WebPage {
  const t = getTranslator(form.language);
  const effects = DELETION_EFFECT_NAMES.map(name => ({
    title: t(`accountDeletion.effects.${name}.title`),
    text: t(`accountDeletion.effects.${name}.text`),
  }));
  // A phone number has no letter to give it a direction, so Arabic text would move its "+" to the end.
  const contactInSentence = LEFT_TO_RIGHT_MARK + form.contact;
  return {
    language: form.language,
    status: form.status,
    path: DELETION_PAGE_PATH,
    title: t('accountDeletion.title'),
    content: renderDeletionForm({ ...form, contactInSentence, effects, t }),
  };
}

/** A browser shows the form again with a message, where an API client would get JSON. */
function describeFailure(
  { logger }: Context,
  error: unknown,
  language: Language,
): Pick<DeletionForm, 'status' | 'errorMessage'> {
  const t = getTranslator(language);
  if (error instanceof ZodError) {
    const code = error.issues.map(issue => issue.message).find(isFieldErrorCode) ?? 'invalid';
    return { status: ERROR_STATUSES.invalid_request, errorMessage: t(`fieldErrors.${code}`) };
  }
  const { code } = mapToDomainError(error, logger);
  return { status: ERROR_STATUSES[code], errorMessage: t(`errors.${code}`) };
}

export async function submitContactForm(
  context: Context,
  { language, ip, ...form }: { language: Language; ip: string; contact: string },
): Promise<WebPage> {
  try {
    const contact = contactSchema.parse(form.contact);
    await requestCode(context, { contact, purpose: 'account_deletion', language, ip });
    return buildDeletionFormPage({ step: 'code', language, contact });
  } catch (error) {
    return buildDeletionFormPage({
      step: 'contact',
      language,
      ...form,
      ...describeFailure(context, error, language),
    });
  }
}

export async function submitCodeForm(
  context: Context,
  { language, contact, code }: { language: Language; contact: string; code: string },
): Promise<WebPage> {
  try {
    const user = await verifyDeletionCode(context, {
      contact: contactSchema.parse(contact),
      code: codeSchema.parse(code),
    });
    await deleteAccount(context, user.id);
  } catch (error) {
    return buildDeletionFormPage({
      step: 'code',
      language,
      contact,
      ...describeFailure(context, error, language),
    });
  }

  const t = getTranslator(language);
  const title = t('accountDeletion.done');
  const content = renderOutcome({ iconPath: CHECK_ICON_PATH, title, message: t('web.deletedMessage') });
  return { language, path: DELETION_PAGE_PATH, title, content };
}
