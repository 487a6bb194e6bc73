import type { CanvasKit } from 'canvaskit-wasm';
import { useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '@/theme/useTheme';
import { rasterizeShapes } from './rasterizeShapes';
import { SvgSurface, type SurfaceProps } from './SvgSurface';
import { useCanvasKit } from './useCanvasKit';

// The web build of react-native-skia's <Canvas> needs WebGL and requests an animation frame 60
// times a second. This canvas drives CanvasKit itself and is idle between changes.
function RasterCanvas({
  canvasKit,
  shapes,
  width,
  height,
}: SurfaceProps & { canvasKit: CanvasKit }) {
  const elementRef = useRef<HTMLCanvasElement>(null);
  const { scale: pixelRatio } = useWindowDimensions();
  const backgroundColor = useTheme().colors.card;

  useLayoutEffect(() => {
    rasterizeShapes(canvasKit, elementRef.current!, { shapes, backgroundColor, pixelRatio });
  }, [canvasKit, shapes, backgroundColor, width, height, pixelRatio]);

  return (
    <canvas
      ref={elementRef}
      aria-hidden
      width={Math.ceil(width * pixelRatio)}
      height={Math.ceil(height * pixelRatio)}
      style={{ width, height }}
    />
  );
}

/** Draws with SVG while CanvasKit loads, and if it cannot load. */
export function SkiaSurface(props: SurfaceProps) {
  const canvasKit = useCanvasKit();
  return canvasKit ? <RasterCanvas {...props} canvasKit={canvasKit} /> : <SvgSurface {...props} />;
}
