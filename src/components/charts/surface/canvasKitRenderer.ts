import type { Canvas, CanvasKit } from 'canvaskit-wasm';
import type { Shape } from '../geometry/shapes';

export interface CanvasKitRenderer {
  /** Replaces the contents of the canvas, at its present size. */
  drawShapes: (shapes: readonly Shape[], pixelRatio: number) => void;
  dispose: () => void;
}

// CanvasKit objects live in WebAssembly memory, which the garbage collector does not free.
function drawShape(canvasKit: CanvasKit, canvas: Canvas, shape: Shape) {
  const path = canvasKit.Path.MakeFromSVGString(shape.path);
  if (!path) throw new Error(`Shape "${shape.key}" has invalid path data`);
  const paint = new canvasKit.Paint();
  const dashEffect = shape.dashLengths ? canvasKit.PathEffect.MakeDash(shape.dashLengths) : null;
  const color = canvasKit.parseColorString(shape.color);
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.multiplyByAlpha(color, shape.opacity ?? 1));
  if (shape.strokeWidth !== undefined) {
    paint.setStyle(canvasKit.PaintStyle.Stroke);
    paint.setStrokeWidth(shape.strokeWidth);
    paint.setStrokeCap(canvasKit.StrokeCap.Round);
    paint.setStrokeJoin(canvasKit.StrokeJoin.Round);
    paint.setPathEffect(dashEffect);
  }
  canvas.drawPath(path, paint);
  dashEffect?.delete();
  paint.delete();
  path.delete();
}

/** Returns null if the browser provides no WebGL context for `element`. */
export function createCanvasKitRenderer(
  canvasKit: CanvasKit,
  element: HTMLCanvasElement,
): CanvasKitRenderer | null {
  const contextHandle = canvasKit.GetWebGLContext(element, { preserveDrawingBuffer: 1 });
  const context = contextHandle > 0 ? canvasKit.MakeWebGLContext(contextHandle) : null;
  if (!context) return null;

  return {
    drawShapes(shapes, pixelRatio) {
      const { width, height } = element;
      const { SRGB } = canvasKit.ColorSpace;
      const surface = canvasKit.MakeOnScreenGLSurface(context, width, height, SRGB);
      if (!surface) throw new Error(`Skia could not create a surface of ${width} × ${height}`);
      const canvas = surface.getCanvas();
      canvas.clear(canvasKit.TRANSPARENT);
      canvas.scale(pixelRatio, pixelRatio);
      for (const shape of shapes) drawShape(canvasKit, canvas, shape);
      surface.flush();
      surface.delete();
    },
    dispose() {
      context.releaseResourcesAndAbandonContext();
      context.delete();
      canvasKit.deleteContext(contextHandle);
    },
  };
}
