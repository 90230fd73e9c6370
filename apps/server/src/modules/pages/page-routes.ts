import accepts from '@fastify/accepts';
import formBody from '@fastify/formbody';
import { getLegalText, LEGAL_PAGES } from '@tebdila/locales/legal-texts';
import { z } from 'zod';

import type { Context } from '../../context';
import type { HttpApp } from '../../http/http-app';
import {
  buildDeletionFormPage,
  DELETION_CONFIRMATION_PATH,
  DELETION_PAGE_PATH,
  submitCodeForm,
  submitContactForm,
} from './deletion-pages';
import { getPageLanguage, HTML_RESPONSE, languageQuerySchema, sendPage } from './page-replies';
import { renderLegalText } from './page-templates';

const PAGE_SCHEMA = { querystring: languageQuerySchema, response: { 200: HTML_RESPONSE } };
const FORM_SCHEMA = { ...PAGE_SCHEMA, consumes: ['application/x-www-form-urlencoded'] };

// The handlers validate the values, so that a mistake is shown in the form.
const contactFormSchema = z.object({ contact: z.string() });
const codeFormSchema = contactFormSchema.extend({ code: z.string() });

export async function registerPageRoutes(app: HttpApp, context: Context): Promise<void> {
  await app.register(accepts);
  await app.register(formBody);

  for (const page of LEGAL_PAGES) {
    app.get(
      `/${page}`,
      { config: { access: 'public' }, schema: { ...PAGE_SCHEMA, summary: `Show the ${page} page` } },
      (request, reply) => {
        const language = getPageLanguage(request);
        const text = getLegalText(page, language);
        const content = renderLegalText({ ...text, supportEmail: context.settings.supportEmail });
        sendPage(context, reply, { language, title: text.title, content });
      },
    );
  }

  app.get(
    DELETION_PAGE_PATH,
    { config: { access: 'public' }, schema: { ...PAGE_SCHEMA, summary: 'Show the account deletion page' } },
    (request, reply) =>
      sendPage(
        context,
        reply,
        buildDeletionFormPage({ step: 'contact', language: getPageLanguage(request), contact: '' }),
      ),
  );

  app.post(
    DELETION_PAGE_PATH,
    {
      config: { access: 'public' },
      schema: { ...FORM_SCHEMA, summary: 'Send an account deletion code', body: contactFormSchema },
    },
    async (request, reply) => {
      const form = { ...request.body, language: getPageLanguage(request), ip: request.ip };
      sendPage(context, reply, await submitContactForm(context, form));
      return reply;
    },
  );

  app.post(
    DELETION_CONFIRMATION_PATH,
    {
      config: { access: 'public' },
      schema: { ...FORM_SCHEMA, summary: 'Delete an account with a code', body: codeFormSchema },
    },
    async (request, reply) => {
      const form = { ...request.body, language: getPageLanguage(request) };
      sendPage(context, reply, await submitCodeForm(context, form));
      return reply;
    },
  );
}
