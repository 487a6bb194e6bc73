import Svg, { Path } from 'react-native-svg';
import type { Shape, Size } from '../geometry/shapes';

export interface SurfaceProps extends Size {
  shapes: readonly Shape[];
}

export function SvgSurface({ shapes, width, height }: SurfaceProps) {
  return (
    <Svg width={width} height={height} aria-hidden>
      {shapes.map(({ key, path, color, opacity, strokeWidth, dashLengths }) =>
        strokeWidth === undefined ? (
          <Path key={key} d={path} fill={color} fillOpacity={opacity} />
        ) : (
          <Path
            key={key}
            d={path}
            fill="none"
            stroke={color}
            strokeOpacity={opacity}
            strokeWidth={strokeWidth}
            strokeDasharray={dashLengths}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ),
      )}
    </Svg>
  );
}
