// First, because expo-router reads the page's address when it is imported.
import './scenarios/launchUrl';
import './fakes/idleCallbackGlobal';
import './styles.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { BackHandlerContext } from '@/contexts/BackHandlerContext';

import { escapeKeyBackSource } from './browser/escapeKeyBackSource';
import { DevPage } from './panel/DevPage';
import { startScenario } from './scenarios/startScenario';

const MIN_PANEL_WINDOW_WIDTH = 760;

function PreviewRoot() {
  return (
    <BackHandlerContext value={escapeKeyBackSource}>
      <App createAdapters={startScenario} />
    </BackHandlerContext>
  );
}

const hasPanel = window === window.top && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH;

registerRootComponent(hasPanel ? DevPage : PreviewRoot);
