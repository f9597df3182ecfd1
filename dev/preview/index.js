// The browser preview's entry point: the app, with stand-ins for the phone's services.
import { registerRootComponent } from 'expo';
import App from '../../App';
import { createContainer } from '../../createContainer';
import { openDatabase } from '../../device/database';
import PreviewSafeArea from './PreviewSafeArea';
import * as standIns from './standIns';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

// Playwright sets `window.fandeckApiUrl`, and arranges data through `window.fandeck`.
const apiUrl = window.fandeckApiUrl ?? process.env.EXPO_PUBLIC_PREVIEW_API_URL;
const container = createContainer({ ...standIns, openDatabase, apiUrl });
window.fandeck = container;

suppressClickAfterDrag();

registerRootComponent(function Preview() {
  return (
    <PreviewSafeArea>
      <App container={container} />
    </PreviewSafeArea>
  );
});
