import type { CanvasKit } from 'canvaskit-wasm';
import { useEffect, useState } from 'react';

const WASM_URL = '/canvaskit.wasm';

let pendingLoad: Promise<CanvasKit> | undefined;

async function loadCanvasKit(): Promise<CanvasKit> {
  // LoadSkiaWeb never retries a failed download, so the file is fetched into the cache first.
  const response = await fetch(WASM_URL);
  if (!response.ok) throw new Error(`GET ${WASM_URL} returned status ${response.status}`);
  await response.blob();
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => WASM_URL });
  return globalThis.CanvasKit;
}

/** Returns Skia's web build once it has loaded. After a failure, the next chart tries again. */
export function useCanvasKit(): CanvasKit | undefined {
  const [canvasKit, setCanvasKit] = useState<CanvasKit | undefined>(globalThis.CanvasKit);
  useEffect(() => void requestCanvasKit().then(setCanvasKit), []);
  return canvasKit;
}

function requestCanvasKit(): Promise<CanvasKit | undefined> {
  pendingLoad ??= loadCanvasKit();
  return pendingLoad.catch((error: unknown) => {
    console.warn('CanvasKit failed to load; the chart is drawn with SVG', error);
    pendingLoad = undefined;
    return undefined;
  });
}
