import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildInsteadItems, TOKEN_REF } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { openPauseSheet, pressShieldButton } from '@test/shieldActions';

const insteadItems = buildInsteadItems(['Make a cup of tea']);

describe('"Put it down" on the shield', () => {
  test('stores a put_down event', async () => {
    const app = await renderApp();

    await pressShieldButton(app, 'secondary');
    await app.setAppStatus('active');

    expect(app.readStore('pauseEvents')).toMatchObject([{ kind: 'pause', outcome: 'put_down' }]);
  });

  test('shows an Instead item', async () => {
    const app = await renderApp({ insteadItems });

    await pressShieldButton(app, 'secondary');

    expect(app.screenTime.getShieldContent(TOKEN_REF).subtitle).toContain('Make a cup of tea');
  });
});

describe('"Put it down" on the sheet', () => {
  test('stores a put_down event', async () => {
    const app = await renderApp();
    await openPauseSheet(app);

    await pressButton('Put it down');

    expect(app.readStore('pauseEvents')).toMatchObject([{ kind: 'pause', outcome: 'put_down' }]);
  });

  test('shows an Instead item', async () => {
    await openPauseSheet(await renderApp({ insteadItems }));

    await pressButton('Put it down');

    expect(screen.getByText('Make a cup of tea')).toBeOnTheScreen();
  });
});
