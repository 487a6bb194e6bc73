import { z } from 'zod';

// Zod otherwise compiles each object schema with `new Function` when the schema is defined, which
// the content security policy forbids. Entries import this module before any schema.
z.config({ jitless: true });
