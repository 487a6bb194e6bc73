import type { Canvas, CanvasKit } from 'canvaskit-wasm';
import type { Shape } from '../geometry/shapes';

const BYTES_PER_PIXEL = 4;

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

// Chromium prepares a 2D canvas for the compositor in every frame, but a bitmap only once.
function presentImage(element: HTMLCanvasElement, imageData: ImageData) {
  const offscreenCanvas = new OffscreenCanvas(imageData.width, imageData.height);
  const offscreenContext = offscreenCanvas.getContext('2d', { alpha: false });
  const bitmapContext = element.getContext('bitmaprenderer');
  if (!offscreenContext || !bitmapContext) throw new Error('getContext returned null');
  offscreenContext.putImageData(imageData, 0, 0);
  bitmapContext.transferFromImageBitmap(offscreenCanvas.transferToImageBitmap());
}

interface RasterOptions {
  shapes: readonly Shape[];
  /** Must be opaque. */
  backgroundColor: string;
  pixelRatio: number;
}

/**
 * Replaces the pixels of `element`, using Skia's CPU backend. That is fast only with premultiplied
 * alpha, which `ImageData` lacks; on an opaque background the two formats are identical.
 */
export function rasterizeShapes(
  canvasKit: CanvasKit,
  element: HTMLCanvasElement,
  { shapes, backgroundColor, pixelRatio }: RasterOptions,
) {
  const { width, height } = element;
  const imageInfo = {
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Premul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  const pixels = canvasKit.Malloc(Uint8Array, width * height * BYTES_PER_PIXEL);
  const surface = canvasKit.MakeRasterDirectSurface(imageInfo, pixels, width * BYTES_PER_PIXEL);
  try {
    if (!surface) throw new Error(`Skia could not create a surface of ${width} × ${height}`);
    const canvas = surface.getCanvas();
    canvas.clear(canvasKit.parseColorString(backgroundColor));
    canvas.scale(pixelRatio, pixelRatio);
    for (const shape of shapes) drawShape(canvasKit, canvas, shape);
    const { buffer, byteOffset, length } = pixels.toTypedArray();
    const bytes = new Uint8ClampedArray(buffer as ArrayBuffer, byteOffset, length);
    presentImage(element, new ImageData(bytes, width));
  } finally {
    surface?.delete();
    canvasKit.Free(pixels);
  }
}
