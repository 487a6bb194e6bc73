/** `npm run dev` sets the variable; an exported web build is served by the dev server itself. */
export const DEV_API_URL = process.env.EXPO_PUBLIC_API_URL ?? '/api';

/** Calls a route under `/dev`, the sibling of `/api`. */
export async function callDevRoute(
  method: string,
  path: string,
  body?: unknown,
): Promise<Response> {
  const response = await fetch(DEV_API_URL.replace(/api$/, `dev${path}`), {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} /dev${path} returned status ${response.status}`);
  return response;
}
