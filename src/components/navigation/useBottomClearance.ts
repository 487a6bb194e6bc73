import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACE } from '@/theme/tokens';

/** Below this window height, each tab has its label beside its icon. */
const COMPACT_BREAKPOINT = 480;

/** True for the screens that the tab bar floats over. */
export const IsTabScreenContext = createContext(false);

export function useTabBarGeometry() {
  const isCompact = useWindowDimensions().height < COMPACT_BREAKPOINT;
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, GUTTER);
  const height = isCompact ? 54 : 64;
  return { isCompact, height, bottomOffset, clearance: bottomOffset + height + SPACE.lg };
}

/** The padding that keeps content clear of the home indicator and, on a tab, of the tab bar. */
export function useBottomClearance(): number {
  const { bottomOffset, clearance } = useTabBarGeometry();
  return use(IsTabScreenContext) ? clearance : bottomOffset;
}
