import type { CanvasKit } from 'canvaskit-wasm';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { createCanvasKitRenderer, type CanvasKitRenderer } from './canvasKitRenderer';
import { SvgSurface, type SurfaceProps } from './SvgSurface';
import { useCanvasKit } from './useCanvasKit';

interface WebGlCanvasProps extends SurfaceProps {
  canvasKit: CanvasKit;
  onContextLoss: () => void;
}

// The web build of react-native-skia's <Canvas> requests an animation frame 60 times a second for
// as long as it is mounted. This canvas drives CanvasKit itself and is idle between changes.
function WebGlCanvas({ canvasKit, shapes, width, height, onContextLoss }: WebGlCanvasProps) {
  const elementRef = useRef<HTMLCanvasElement>(null);
  const rendererRef = useRef<CanvasKitRenderer>(null);
  const { scale: pixelRatio } = useWindowDimensions();
  const reportContextLoss = useEffectEvent(onContextLoss);

  useLayoutEffect(() => {
    const element = elementRef.current!;
    const renderer = createCanvasKitRenderer(canvasKit, element);
    const handleContextLoss = () => reportContextLoss();
    if (!renderer) handleContextLoss();
    rendererRef.current = renderer;
    element.addEventListener('webglcontextlost', handleContextLoss);
    return () => {
      element.removeEventListener('webglcontextlost', handleContextLoss);
      renderer?.dispose();
    };
  }, [canvasKit]);

  useLayoutEffect(() => {
    rendererRef.current?.drawShapes(shapes, pixelRatio);
  }, [canvasKit, shapes, width, height, pixelRatio]);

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

/** Draws with SVG while CanvasKit loads, if it cannot load, and without a WebGL context. */
export function SkiaSurface(props: SurfaceProps) {
  const canvasKit = useCanvasKit();
  const [hasWebGl, setHasWebGl] = useState(true);

  function handleContextLoss() {
    console.warn('WebGL is unavailable; the chart is drawn with SVG');
    setHasWebGl(false);
  }

  if (!canvasKit || !hasWebGl) return <SvgSurface {...props} />;
  return <WebGlCanvas {...props} canvasKit={canvasKit} onContextLoss={handleContextLoss} />;
}
