import { Canvas, DashPathEffect, Path } from '@shopify/react-native-skia';
import type { SurfaceProps } from './SvgSurface';

export function SkiaSurface({ shapes, width, height }: SurfaceProps) {
  return (
    <Canvas style={{ width, height, pointerEvents: 'none' }} colorSpace="srgb">
      {shapes
        .filter(({ path }) => path !== '')
        .map(({ key, path, color, opacity, strokeWidth, dashLengths }) => (
          <Path
            key={key}
            path={path}
            color={color}
            opacity={opacity ?? 1}
            style={strokeWidth === undefined ? 'fill' : 'stroke'}
            strokeWidth={strokeWidth ?? 0}
            strokeCap="round"
            strokeJoin="round"
          >
            {dashLengths && <DashPathEffect intervals={dashLengths} />}
          </Path>
        ))}
    </Canvas>
  );
}
