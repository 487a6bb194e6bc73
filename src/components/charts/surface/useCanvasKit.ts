import type { CanvasKit } from 'canvaskit-wasm';
import { useEffect, useState } from 'react';

async function loadCanvasKit(): Promise<CanvasKit> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
  return globalThis.CanvasKit;
}

/** Loads Skia's web build on first use. Returns undefined until then, and if loading fails. */
export function useCanvasKit(): CanvasKit | undefined {
  const [canvasKit, setCanvasKit] = useState<CanvasKit | undefined>(globalThis.CanvasKit);
  useEffect(() => {
    loadCanvasKit().then(setCanvasKit, (error: unknown) =>
      console.warn('CanvasKit failed to load; charts are drawn with SVG', error),
    );
  }, []);
  return canvasKit;
}
