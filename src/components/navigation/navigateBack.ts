import { router, type Href } from 'expo-router';

/** `fallbackHref` is for a screen that was opened by a link or a reload, and so has no history. */
export function navigateBack(fallbackHref: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
