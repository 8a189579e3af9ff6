import { registerRootComponent } from 'expo';

import { createApp } from '@/App';

import { PORT_OFFSETS } from '../services/ports';
import { browserServices } from '../stand-ins';

const { hostname, port } = window.location;
const apiUrl = `http://${hostname}:${Number(port) - PORT_OFFSETS.preview + PORT_OFFSETS.api}`;

registerRootComponent(createApp({ apiUrl, platform: browserServices }).App);
