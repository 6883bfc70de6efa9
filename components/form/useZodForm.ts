import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { i18n } from '../../locales/i18n';
import { trackBusyFields, unlessBusy } from './busyFields';
import { useOnEdit } from './useOnEdit';

function describe(issue: z.core.$ZodRawIssue): string {
  const { t } = i18n;
  if (issue.input == null || issue.input === '') return t('validation.required');
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    if (issue.origin === 'string') return limit === 1 ? t('validation.required') : t('validation.tooShort', { limit });
    return issue.origin === 'array'
      ? t('validation.chooseOne', { limit })
      : t('validation.tooSmall', { limit: issue.inclusive ? limit : limit + 1 });
  }
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    return t(issue.origin === 'string' ? 'validation.tooLong' : issue.origin === 'array' ? 'validation.tooMany' : 'validation.tooBig', {
      limit,
    });
  }
  if (issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected)) return t('validation.number');
  if (issue.code === 'invalid_format' && issue.format.startsWith('date')) return t('validation.date');
  return t(issue.code === 'invalid_format' && issue.format === 'email' ? 'validation.email' : 'validation.invalid');
}

/** A form checked by one of the domain's schemas, with its errors in the current language. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>
) {
  const [busyFields] = useState(() => new Set<string>());
  const resolver = unlessBusy(zodResolver(schema, { error: describe }), busyFields);
  const form = useForm<Input, unknown, Output>({ resolver, defaultValues });
  trackBusyFields(form.control, busyFields);
  // By itself the form checks only the field that was typed in, though a new start can put the end right too.
  const { errors } = form.formState;
  useOnEdit(form, () => {
    const flagged = Object.keys(errors) as FieldPath<Input>[];
    if (flagged.length > 0) void form.trigger(flagged);
  });
  return form;
}
