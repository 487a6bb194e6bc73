// Leaves for values that change about every second. A change renders no other component.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { Shape, Size } from '../charts/geometry/shapes';
import { SvgSurface } from '../charts/surface/SvgSurface';

export interface LiveProps<State, Value> {
  store: StoreApi<State>;
  selectValue: (state: State) => Value;
}

/** The content of a `Text`. */
export function LiveText<State>({ store, selectValue }: LiveProps<State, string>) {
  return useStore(store, selectValue);
}

export type LiveTranslationProps<State> = LiveProps<State, number> & { children: ReactNode };

/** A layer of its parent's height, at the value in points from the parent's left edge. */
export function LiveTranslation<State>({
  store,
  selectValue,
  children,
}: LiveTranslationProps<State>) {
  const translateX = useStore(store, selectValue);
  return <View style={[styles.layer, { transform: [{ translateX }] }]}>{children}</View>;
}

export type LiveLineProps<State> = LiveProps<State, string> &
  Size &
  Pick<Shape, 'color' | 'strokeWidth'>;

/** A layer with one line whose path data is the value. */
export function LiveLine<State>({
  store,
  selectValue,
  color,
  strokeWidth,
  ...size
}: LiveLineProps<State>) {
  const path = useStore(store, selectValue);
  return (
    <View style={styles.layer}>
      <SvgSurface shapes={[{ key: 'line', path, color, strokeWidth }]} {...size} />
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', top: 0, bottom: 0, left: 0 } });
