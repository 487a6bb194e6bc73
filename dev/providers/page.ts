import escapeHtml from 'escape-html';

const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.45 system-ui, sans-serif; }
  body { margin: 0; background: light-dark(#f4f4f5, #111); }
  main { max-width: 24rem; margin: 0 auto; padding: 2.5rem 1.25rem; }
  h1 { margin: 0.25rem 0 1rem; font-size: 1.5rem; line-height: 1.2; }
  small { color: light-dark(#55606c, #a1a1a8); font-weight: 600; }
  label { display: flex; gap: 0.75rem; align-items: center; min-height: 44px; }
  input { width: 20px; height: 20px; }
  button { display: block; width: 100%; min-height: 48px; margin-top: 0.75rem; border: 0;
    border-radius: 8px; background: CanvasText; color: Canvas; font: inherit; font-weight: 600;
    cursor: pointer; }
  button:active { opacity: 0.7; }
  button.secondary { border: 1px solid GrayText; background: none; color: inherit; }`;

/** A page of a fake service: one form that posts to the page's own URL. */
export function renderFormPage(title: string, formHtml: string): string {
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
    <style>${STYLES}</style>
    <main>
      <small>Development stand-in. No real service is contacted.</small>
      <h1>${escapeHtml(title)}</h1>
      <form method="post">${formHtml}</form>
    </main>
    </html>`;
}
