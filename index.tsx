import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createAndroidAdapters } from '@/platform/createAndroidAdapters';

function AndroidRoot() {
  return <App createAdapters={createAndroidAdapters} />;
}

registerRootComponent(AndroidRoot);
