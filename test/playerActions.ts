import { openTab, pressButton } from './actions';
import { renderApp } from './renderApp';

export async function startRecording(title = 'Easing anxiety') {
  await openTab('Ground');
  await pressButton(title);
}

/** Opens the Player on the 9-minute recording and plays it for `elapsedSeconds`. */
export async function renderPlayer(elapsedSeconds = 0) {
  const app = await renderApp();
  await startRecording();
  await app.advanceSeconds(elapsedSeconds);
  return app;
}
