import { zodResolver } from '@hookform/resolvers/zod';
import { emailCodeRequestSchema, type EmailCodeRequest } from '@tebdila/domain/schemas/auth';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import { canCodeHaveArrived } from './code-errors';
import { EmailField } from './EmailField';
import { SubmitButton, type Submission } from './SubmitButton';

interface EmailCodeRequestFormProps {
  initialEmail: string;
  submission: Submission & { reset: () => void };
  onSubmit: (request: EmailCodeRequest) => Promise<{ error?: unknown }>;
  onSent: (email: string) => void;
}

/** Asks for the address that a code is mailed to. */
export function EmailCodeRequestForm({
  initialEmail,
  submission,
  onSubmit,
  onSent,
}: EmailCodeRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(emailCodeRequestSchema),
    defaultValues: { email: initialEmail },
  });

  const sendCode = form.handleSubmit(async request => {
    const { error } = await onSubmit(request);
    if (!error) {
      onSent(request.email);
    }
  });
  const enterExistingCode = form.handleSubmit(({ email }) => onSent(email));

  return (
    <FormProvider {...form}>
      <EmailField enterKeyHint="send" onChange={submission.reset} onSubmitEditing={() => sendCode()} />
      <SubmitButton label={t('auth.sendCode')} submission={submission} onPress={sendCode} />
      {canCodeHaveArrived(submission.error) && (
        <Button label={t('auth.haveCode')} variant="tinted" onPress={enterExistingCode} />
      )}
    </FormProvider>
  );
}
