import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { environmentSchema, readConfiguration } from './configuration';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/crankwise',
  PUBLIC_URL: 'https://crankwise.example',
  TOKEN_ENCRYPTION_KEY: Buffer.alloc(32, 1).toString('base64'),
  STRAVA_CLIENT_ID: '1',
  STRAVA_CLIENT_SECRET: 'secret',
  BILLING_WEBHOOK_SECRET: `whsec_${Buffer.alloc(32, 2).toString('base64')}`,
};

const readSettings = (variables) =>
  readConfiguration({ ...REQUIRED_VARIABLES, ...variables }, 'dist/server').settings;

describe('readConfiguration', () => {
  it('names every missing variable at once', () => {
    const expectedLines = Object.keys(REQUIRED_VARIABLES).map((name) => `${name} is required`);
    expect(() => readConfiguration({ PUBLIC_URL: ' ' }, '')).toThrow(expectedLines.join('\n  '));
  });

  it.each([
    [{ TOKEN_ENCRYPTION_KEY: 'c2hvcnQ=' }, 'TOKEN_ENCRYPTION_KEY must be 32 bytes'],
    [{ BILLING_WEBHOOK_SECRET: 'whsec_c2hvcnQ=' }, 'BILLING_WEBHOOK_SECRET must be whsec_'],
    [{ PUBLIC_URL: 'crankwise.example' }, 'PUBLIC_URL must be an http or https URL'],
    [{ PUBLIC_URL: 'https://crankwise.example/api' }, 'PUBLIC_URL must be an origin'],
    [{ PORT: 'http' }, 'PORT must be an integer from 0 to 65535'],
    [{ MONTHLY_PRICE: '9,99' }, 'MONTHLY_PRICE must be a price such as 9.99'],
    [{ MONTHLY_PRICE: '9.99' }, 'CHECKOUT_URL is required when MONTHLY_PRICE is set'],
    [{ INTERVALS_ICU_CLIENT_ID: '1' }, 'INTERVALS_ICU_CLIENT_SECRET is required when'],
  ])('refuses %o', (variables, expectedMessage) => {
    expect(() => readSettings(variables)).toThrow(expectedMessage);
  });

  it('offers neither a checkout nor an export provider by default', () => {
    const { billing, exportProviders } = readSettings({});
    expect(billing).toMatchObject({ checkoutUrl: null, offers: [] });
    expect(exportProviders).toEqual({});
  });

  it('reads prices, and ignores surrounding spaces, trailing slashes and letter case', () => {
    const { publicUrl, billing } = readSettings({
      PUBLIC_URL: ' https://Crankwise.example/ ',
      CHECKOUT_URL: 'https://pay.example/coach',
      MONTHLY_PRICE: '9.50',
      YEARLY_PRICE: '90',
      CURRENCY: 'eur',
    });
    expect(publicUrl).toBe('https://crankwise.example');
    expect(billing.offers).toEqual([
      { plan: 'monthly', price: 9.5, currency: 'EUR' },
      { plan: 'yearly', price: 90, currency: 'EUR' },
    ]);
  });

  it('keeps the OAuth URL of Strava when the API URL changes', () => {
    expect(readSettings({ STRAVA_API_URL: 'https://api-v3.strava.com/' }).strava).toMatchObject({
      oauthUrl: 'https://www.strava.com/oauth',
      apiUrl: 'https://api-v3.strava.com',
    });
  });

  it('has every variable in .env.example', () => {
    const exampleNames = readFileSync('.env.example', 'utf8').match(/(?<=^#?)\w+(?==)/gm);
    expect(exampleNames).toEqual(expect.arrayContaining(Object.keys(environmentSchema.shape)));
  });
});
