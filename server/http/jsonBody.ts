import express, { type RequestHandler } from 'express';
import { DEFAULT_MAX_BODY_BYTES, type Endpoint } from '@/domain/contract/endpoint';
import { HttpError } from './httpError';

/** The largest valid body, a ride with all its laps and pauses, has about 30,000 and 560,000. */
const MAX_CONTAINER_COUNT = 50_000;
const MAX_VALUE_COUNT = 700_000;

const [OPEN_BRACE, OPEN_BRACKET, COMMA] = Buffer.from('{[,');

/** 16 MB of `{},` would take over 300 MB once parsed, so the structure is bounded first. */
function checkStructureSize(body: Buffer): void {
  let containerCount = 0;
  let valueCount = 0;
  for (let index = 0; index < body.length; index++) {
    const byte = body[index];
    if (byte === COMMA) valueCount++;
    else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) containerCount++;
  }
  if (containerCount > MAX_CONTAINER_COUNT || valueCount > MAX_VALUE_COUNT) {
    throw new HttpError('too_large', 'The request body has more values than a ride of 24 hours.');
  }
}

export function createJsonBodyParser({ maxBodyBytes }: Endpoint): RequestHandler {
  return express.json({
    limit: maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES,
    inflate: false,
    verify: (_request, _response, body) => checkStructureSize(body),
  });
}
