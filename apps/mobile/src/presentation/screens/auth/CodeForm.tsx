import { zodResolver } from '@hookform/resolvers/zod';
import { codeEntrySchema } from '@tebdila/domain/schemas/auth';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isCodeError } from './code-errors';
import { CodeField } from './CodeField';
import { SubmitButton, type Submission } from './SubmitButton';

interface CodeFormProps {
  submission: Submission;
  onSubmit: (code: string) => Promise<{ error?: unknown }>;
}

/** Submits when the last digit is entered. A refused code is cleared; after any other failure it is kept. */
export function CodeForm({ submission, onSubmit }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(codeEntrySchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });

  const submitCode = form.handleSubmit(async ({ code }) => {
    const { error } = await onSubmit(code);
    if (isCodeError(error)) {
      form.resetField('code');
    }
  });

  return (
    <FormProvider {...form}>
      <CodeField requestError={submission.error} onComplete={submitCode} />
      <SubmitButton label={t('common.continue')} submission={submission} onPress={submitCode} />
    </FormProvider>
  );
}
