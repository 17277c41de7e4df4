import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form for a stored record. When a refetch changes `values`, the fields that were not edited follow. */
export function useRecordForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  values: NoInfer<Values>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: values as DefaultValues<Values>,
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
}
