import { ErrorBoundary } from 'react-error-boundary';
import { SkiaSurface } from './SkiaSurface';
import { SvgSurface, type SurfaceProps } from './SvgSurface';

/** Draws `shapes` on a card: with Skia, or with SVG after Skia has thrown. */
export function ChartSurface(props: SurfaceProps) {
  return (
    <ErrorBoundary fallback={<SvgSurface {...props} />}>
      <SkiaSurface {...props} />
    </ErrorBoundary>
  );
}
