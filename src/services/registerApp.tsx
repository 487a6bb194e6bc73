import { App } from 'expo-router/build/qualified-entry';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { AppearanceProvider } from '@/theme/AppearanceProvider';
import { ServicesContext, type Services } from './services';

/** Starts the routes of `src/app`. `Frame` wraps them, and can use the services and the theme. */
export function registerApp(
  services: Services,
  Frame: ComponentType<PropsWithChildren> = Fragment,
) {
  renderRootComponent(() => (
    <ServicesContext value={services}>
      <AppearanceProvider>
        <Frame>
          <App />
        </Frame>
      </AppearanceProvider>
    </ServicesContext>
  ));
}
