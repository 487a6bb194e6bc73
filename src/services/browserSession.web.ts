/**
 * Navigates the whole page to `url`: a popup cannot report back once either side sends
 * Cross-Origin-Opener-Policy. The redirect loads the app again, so the promise resolves only if
 * the rider comes back through the back/forward cache.
 */
export function openBrowserSession(url: string): Promise<null> {
  location.assign(url);
  return new Promise((resolve) =>
    addEventListener('pageshow', () => resolve(null), { once: true }),
  );
}
