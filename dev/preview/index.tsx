// The entry point of the browser preview: the real server, and a fake for each device capability.
import {getAdapter} from 'axios';
import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {name as appName} from '../../app.json';
import App from '../../src/App';
import {openWebSocket} from '../../src/lib/native/webSocket';
import {startRuntime} from '../../src/lib/services/runtime';
import type {KeyValueStorage} from '../../src/types/device/core';
import {DeviceControls} from '../fakes/DeviceControls';
import {createFakeDevice} from '../fakes/device';
import ControlPanel from './ControlPanel';
import {openBrowser} from './openBrowser';

declare global {
  interface Window {
    previewConfig: {apiUrl: string; standInUrl: string};
    deviceControls: DeviceControls;
  }
}

const CONTROLS_STORAGE_KEY = 'deviceControls';

const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

// Control values outlive a reload, which is the preview's equivalent of an app restart.
const controls = new DeviceControls(
  JSON.parse(sessionStorage.getItem(CONTROLS_STORAGE_KEY) ?? '{}'),
);
controls.subscribe(() =>
  sessionStorage.setItem(CONTROLS_STORAGE_KEY, JSON.stringify(controls.values)),
);
window.deviceControls = controls;

const runtime = startRuntime(
  createFakeDevice(controls, {
    apiUrl: window.previewConfig.apiUrl,
    storage: browserStorage,
    transport: {httpAdapter: getAdapter('xhr'), openSocket: openWebSocket},
    languageTags: navigator.languages,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    openBrowser: url => openBrowser(url, controls),
  }),
);

// Hides inactive tabs, as on a phone. The default on the web only stacks them.
enableScreens();
AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: {},
});

// At phone width the panel is not in the DOM, so its labels cannot match a test's locator.
const wideWindowQuery = matchMedia('(min-width: 800px)');
const panelRoot = createRoot(document.getElementById('controls')!);
const renderPanel = () =>
  panelRoot.render(
    wideWindowQuery.matches && (
      <ControlPanel
        controls={controls}
        standInUrl={window.previewConfig.standInUrl}
      />
    ),
  );
wideWindowQuery.addEventListener('change', renderPanel);
controls.subscribe(renderPanel);
renderPanel();
