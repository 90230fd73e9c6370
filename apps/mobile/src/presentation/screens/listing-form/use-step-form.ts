import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { DraftValues } from '../../../data/drafts/draft-values';

export interface StepProps {
  values: DraftValues;
  isSaved: boolean;
  onChange: (changes: Partial<DraftValues>) => void;
  onContinue: () => void;
}

/** A form for the fields of one step, which reports each change for autosaving. */
export function useStepForm<Values extends FieldValues>(
  stepSchema: z.ZodType<unknown, Values>,
  { values, onChange }: NoInfer<{ values: DefaultValues<Values>; onChange: (changes: Values) => void }>,
): UseFormReturn<Values, unknown, unknown> {
  const form = useForm({ defaultValues: values, resolver: zodResolver(stepSchema) });
  const { subscribe } = form;
  const reportChange = useEffectEvent(onChange);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: state => reportChange(state.values) }),
    [subscribe],
  );
  return form;
}
