import '../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { type ComponentType, Fragment, type PropsWithChildren, type ReactElement } from 'react';

import { type Adapters, AdaptersContext } from '@/lib/adapters';
import { configureApp } from '@/lib/configure-app';
import { features } from '@/lib/features';

type StartOptions = {
  adapters: Adapters;
  apiUrl: string;
  /** Surrounds the app. The development entry point uses it for its device panel. */
  Frame?: ComponentType<PropsWithChildren>;
};

const routes = require.context('../app', true, /\.tsx$/);

/** The OS also evaluates the entry point for background tasks, so everything but rendering happens before it returns. */
export function startApp({ adapters, apiUrl, Frame = Fragment }: StartOptions): void {
  adapters.crashReporter.start();
  configureApp(adapters, apiUrl);
  for (const feature of features) feature.defineBackgroundTasks?.(adapters);

  function AppRoot(): ReactElement {
    return (
      <AdaptersContext value={adapters}>
        <Frame>
          <ExpoRoot context={routes} />
        </Frame>
      </AdaptersContext>
    );
  }
  registerRootComponent(AppRoot);
}
