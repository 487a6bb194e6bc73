import { randomUUID } from 'node:crypto';
import escapeHtml from 'escape-html';
import express, { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { renderFormPage } from './page';

const CODE_LIFETIME_MS = 2 * 60_000;

export interface TestLogin {
  athleteId: string;
  label: string;
  /** Runs when the login is chosen on the consent page. */
  prepareAccount?: () => Promise<void>;
}

export interface FakeGrant {
  athleteId: string;
  scopes: string[];
  accessToken: string;
  refreshToken: string;
  expiresAtMs: number;
}

export type AuthenticatedResponse = Response<unknown, { grant: FakeGrant }>;

/** What each fake service needs to know about the server that calls it. */
export interface FakeEnvironment {
  /** The origin of both the Crankwise server and the fakes. */
  publicUrl: string;
  getEpochMs: () => number;
}

interface FakeOAuthOptions extends FakeEnvironment {
  serviceName: string;
  clientId: string;
  /** Every scope that the service knows, with its label on the consent page. */
  scopeLabels: Record<string, string>;
  scopeSeparator: string;
  /** `Infinity` if access tokens do not expire. */
  accessTokenLifetimeMs: number;
  logins: TestLogin[];
}

const consentFormSchema = z.object({
  athleteId: z.string().optional(),
  scope: z.union([z.string(), z.array(z.string())]).default([]),
});

type GrantSubject = Pick<FakeGrant, 'athleteId' | 'scopes'>;

function createAuthorizationQuerySchema(options: FakeOAuthOptions) {
  const callbackDomain = new URL(options.publicUrl).hostname;
  return z.object({
    client_id: z.literal(options.clientId),
    redirect_uri: z
      .string()
      .refine((uri) => URL.parse(uri)?.hostname === callbackDomain, 'Not the callback domain'),
    scope: z
      .string()
      .transform((scope) => scope.split(options.scopeSeparator))
      .pipe(z.array(z.enum(Object.keys(options.scopeLabels)))),
    state: z.string().default(''),
  });
}

function renderConsentPage(
  { serviceName, scopeLabels, logins }: FakeOAuthOptions,
  scopes: string[],
) {
  const checkboxes = scopes.map(
    (scope) =>
      `<label><input type="checkbox" name="scope" value="${scope}" checked>${scopeLabels[scope]}</label>`,
  );
  const loginButtons = logins.map(
    ({ athleteId, label }) =>
      `<button name="athleteId" value="${athleteId}">${escapeHtml(label)}</button>`,
  );
  return renderFormPage(
    `Authorize Crankwise to connect to ${serviceName}`,
    `${checkboxes.join('')}<p>Authorize as a test login:</p>${loginButtons.join('')}
     <button class="secondary">Cancel</button>`,
  );
}

/** The consent page, codes and tokens of a fake provider, which adds its own token endpoint. */
export function createFakeOAuth(options: FakeOAuthOptions) {
  const { getEpochMs, logins } = options;
  const querySchema = createAuthorizationQuerySchema(options);
  const codes = new Map<string, GrantSubject & { redirectUri: string; expiresAtMs: number }>();
  /** Null after revocation. */
  const grantsByAthleteId = new Map<string, FakeGrant | null>();
  const listGrants = () => [...grantsByAthleteId.values()].filter((grant) => grant !== null);
  const revokeGrant = (athleteId: string) => void grantsByAthleteId.set(athleteId, null);

  /** Replaces the athlete's earlier tokens. */
  function issueGrant({ athleteId, scopes }: GrantSubject): FakeGrant {
    const grant = {
      athleteId,
      scopes,
      accessToken: randomUUID(),
      refreshToken: [randomUUID(), athleteId, ...scopes].join('~'),
      expiresAtMs: getEpochMs() + options.accessTokenLifetimeMs,
    };
    grantsByAthleteId.set(athleteId, grant);
    return grant;
  }

  const consentRouter = Router().all('/', express.urlencoded(), async (request, response) => {
    const { data: query, error } = querySchema.safeParse(request.query);
    if (!query) return void response.status(400).type('text').send(z.prettifyError(error));
    if (request.method === 'GET')
      return void response.send(renderConsentPage(options, query.scope));

    const form = consentFormSchema.parse(request.body ?? {});
    const login = logins.find(({ athleteId }) => athleteId === form.athleteId);
    const returnUrl = new URL(query.redirect_uri);
    returnUrl.searchParams.set('state', query.state);
    if (login) {
      await login.prepareAccount?.();
      const code = randomUUID();
      const scopes = query.scope.filter((scope) => [form.scope].flat().includes(scope));
      const expiresAtMs = getEpochMs() + CODE_LIFETIME_MS;
      codes.set(code, {
        athleteId: login.athleteId,
        scopes,
        redirectUri: query.redirect_uri,
        expiresAtMs,
      });
      returnUrl.searchParams.set('code', code);
      returnUrl.searchParams.set('scope', scopes.join(options.scopeSeparator));
    } else {
      returnUrl.searchParams.set('error', 'access_denied');
    }
    response.redirect(returnUrl.href);
  });

  return {
    /** Mount it at the provider's authorization path. */
    consentRouter,

    /** A code works once. Pass `redirectUri` if the provider requires it to match. */
    redeemCode(code: string, redirectUri?: string): FakeGrant | undefined {
      const authorization = codes.get(code);
      codes.delete(code);
      if (!authorization || authorization.expiresAtMs <= getEpochMs()) return undefined;
      if (redirectUri !== undefined && redirectUri !== authorization.redirectUri) return undefined;
      return issueGrant(authorization);
    },

    /**
     * Rotates both tokens. The development database outlives this process, so the token of an
     * athlete whom the process has not seen yet is accepted, with the scopes that it names.
     */
    refreshGrant(refreshToken: string): FakeGrant | undefined {
      const [, athleteId, ...scopes] = refreshToken.split('~');
      if (!athleteId) return undefined;
      const isValid =
        !grantsByAthleteId.has(athleteId) ||
        grantsByAthleteId.get(athleteId)?.refreshToken === refreshToken;
      return isValid ? issueGrant({ athleteId, scopes }) : undefined;
    },

    /** Returns the grant of the request's bearer token, unless the token has expired. */
    authenticateRequest(request: Request): FakeGrant | undefined {
      return listGrants().find(
        ({ accessToken, expiresAtMs }) =>
          request.headers.authorization === `Bearer ${accessToken}` && expiresAtMs > getEpochMs(),
      );
    },

    listGrants,

    revokeGrant,

    /** The handler of a route that revokes the caller's own grant. */
    revokeCallerGrant: (_request: Request, response: AuthenticatedResponse) => {
      revokeGrant(response.locals.grant.athleteId);
      response.end();
    },
  };
}
export type FakeOAuth = ReturnType<typeof createFakeOAuth>;
