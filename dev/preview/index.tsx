import { registerRootComponent } from 'expo';

import { createApp } from '@/App';
import { useSettingsStore } from '@/store';

import { PORT_OFFSETS } from '../services/ports';
import { browserServices } from '../stand-ins';

const { hostname, port } = window.location;
const apiUrl = `http://${hostname}:${Number(port) - PORT_OFFSETS.preview + PORT_OFFSETS.api}`;

// In a browser NetInfo listens only to `navigator.connection`, which Chromium's offline
// emulation does not always notify.
const { connection } = navigator as { connection?: EventTarget };
for (const type of ['online', 'offline']) {
  window.addEventListener(type, () => connection?.dispatchEvent(new Event('change')));
}

// Settings that another tab or a browser test stores apply without a reload.
window.addEventListener('storage', ({ key }) => {
  if (key === useSettingsStore.persist.getOptions().name) {
    void useSettingsStore.persist.rehydrate();
  }
});

registerRootComponent(createApp({ apiUrl, platform: browserServices }).App);
