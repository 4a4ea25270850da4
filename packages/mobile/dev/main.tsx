// The preview's entry point: passes a fake of each device interface to <App>.
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { startRuntime } from '../src/runtime';
import { createFakePlatform } from './createFakePlatform';
import { createPreviewController } from './createPreviewController';
import { applyServerClockOffset } from './fakes/clock';
import './page.css';

// A phone has its fonts before the first layout. The map also rasterizes each glyph only once.
await Promise.all([...document.fonts].map(font => font.load()));

// End-to-end tests run the production build and set the browser's clock themselves.
if (import.meta.env.DEV) {
  await applyServerClockOffset().catch(console.warn);
}

const platform = createFakePlatform();
const { store } = startRuntime(platform);
const root = createRoot(document.getElementById('root')!);
const app = <App platform={platform} store={store} />;
root.render(app);
window.preview = createPreviewController(root, app, store);
