import type { z } from 'zod';

export type FieldErrors = Partial<Record<string, string>>;

/** Returns the first message for each top-level field. */
export function getFieldErrors({ error }: { error?: z.ZodError }): FieldErrors {
  const errors: FieldErrors = {};
  for (const { path, message } of error?.issues ?? []) errors[String(path[0])] ??= message;
  return errors;
}
