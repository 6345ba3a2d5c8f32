import { screen } from '@testing-library/react-native';

import { openTab } from '@test/actions';
import { completeOnboarding } from '@test/onboardingActions';
import { renderApp } from '@test/renderApp';

test('a fresh install onboards and opens each tab without a network request', async () => {
  const networkApi = jest.fn();
  Object.assign(globalThis, {
    fetch: networkApi,
    XMLHttpRequest: networkApi,
    WebSocket: networkApi,
  });

  await completeOnboarding(await renderApp({ isFreshInstall: true }));
  for (const name of ['Ground', 'Journal', 'You', 'Pause'] as const) {
    await openTab(name);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }

  expect(networkApi).not.toHaveBeenCalled();
});
