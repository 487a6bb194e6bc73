import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACE } from '@/theme/tokens';

export const TAB_BAR_HEIGHT = 64;

/** True for the screens that the tab bar floats over. */
export const IsTabScreenContext = createContext(false);

/** The padding that keeps content clear of the home indicator and, on a tab, of the tab bar. */
export function useBottomClearance(): number {
  const bottomInset = Math.max(useSafeAreaInsets().bottom, GUTTER);
  return use(IsTabScreenContext) ? bottomInset + TAB_BAR_HEIGHT + SPACE.lg : bottomInset;
}
