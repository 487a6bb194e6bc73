import type { Request } from 'express';
import type { z } from 'zod';
import type { Endpoint } from '@/domain/contract/endpoint';
import { HttpError } from './httpError';

/** Throws `invalid_request` with the path and message of the first issue. */
export function validateInput<T>(schema: z.ZodType<T>, input: unknown, inputName: string): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw new HttpError('invalid_request', `${[inputName, ...path].join('.')}: ${message}`);
}

/** Returns the validated value of each part of `request` for which `endpoint` has a schema. */
export function validateRequest(endpoint: Endpoint, request: Request): object {
  const parts: Record<string, unknown> = {};
  for (const partName of ['params', 'query', 'body'] as const) {
    const schema = endpoint[partName];
    if (schema) parts[partName] = validateInput(schema, request[partName], partName);
  }
  return parts;
}
