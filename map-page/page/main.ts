import './polyfills';
import type { Scene } from '../protocol';
import { loadFonts } from './fonts';
import { listenToApp, tellError } from './host';
import { openStage } from './stage';

window.addEventListener('error', ({ message }) => tellError(message));

let stage: Promise<ReturnType<typeof openStage>> | undefined;

listenToApp((change) => {
  // The first message is a whole scene. Later ones wait their turn while the map starts.
  const shown = stage
    ? stage.then((show) => show(change))
    : (stage = loadFonts().then(() => openStage(change as Scene)));
  shown.catch(tellError);
});
