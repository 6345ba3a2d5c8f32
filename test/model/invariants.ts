import { decodeSelectionBlob } from '@dev/fakes/screenTime/fakeSelection';
import { strict as assert } from 'node:assert';

import { getPauseStatus } from '@/lib/pause/getPauseStatus';
import { ALL_TOKENS_REF } from '@/services/ScreenTime';

import type { Simulation } from './createSimulation';

function assertSameItems(
  actual: Iterable<string>,
  expected: Iterable<string>,
  invariantName: string,
) {
  const [actualText, expectedText] = [actual, expected].map((items) =>
    JSON.stringify([...items].sort()),
  );
  assert.equal(
    actualText,
    expectedText,
    `${invariantName}: expected ${expectedText}, received ${actualText}`,
  );
}

async function runHealthySync({ device, clearFaults }: Simulation) {
  clearFaults();
  // Lets a hung call time out.
  await device.clock.advanceSeconds(3);
  device.appState.setStatus('background');
  device.appState.setStatus('active');
  await device.clock.advanceSeconds(0);
}

export async function checkStatusMatchesShields(simulation: Simulation) {
  await runHealthySync(simulation);
  const { pause, stores } = simulation.getRuntime();
  const selection = stores.appSelection.getValue().data;
  const activeUnlocks = pause.activeUnlocks.getValue();
  const status = getPauseStatus({
    settings: stores.settings.getValue().data,
    selection,
    hasAccess: pause.hasAccess.getValue(),
    hasFault: pause.hasFault.getValue(),
    activeUnlocks,
  });

  const isPausing = status.kind === 'on' || status.kind === 'unlocked';
  const unlockedTokenRefs =
    status.kind === 'unlocked' ? activeUnlocks.map((unlock) => unlock.tokenRef) : [];
  const expectedTokenRefs =
    isPausing && !unlockedTokenRefs.includes(ALL_TOKENS_REF)
      ? decodeSelectionBlob(selection.selectionBlob).filter(
          (tokenRef) => !unlockedTokenRefs.includes(tokenRef),
        )
      : [];
  assert.notEqual(status.kind, 'fault', 'Status matches shields: a healthy sync left a fault');
  assertSameItems(
    simulation.device.screenTime.state.getValue().shieldedTokenRefs,
    expectedTokenRefs,
    'Status matches shields',
  );
}

export async function checkOneEventPerRequest(simulation: Simulation) {
  const { device, expectedEventIds } = simulation;
  await runHealthySync(simulation);
  simulation.getRuntime().pause.sheet.closeSheet();
  // Twice the dismissal delay, which covers a clock that was set back.
  await device.clock.advanceSeconds(120);

  const storedEventIds = device.readStore('pauseEvents').map((event) => event.id);
  const queuedEventIds = device.screenTime.state.getValue().actions.map((action) => action.eventId);
  assertSameItems(storedEventIds, expectedEventIds, 'One event per request');
  assertSameItems(queuedEventIds, [], 'One event per request');
}

export function checkNothingSurvivesDeletion({ device }: Simulation) {
  const { configuration, unlocks, actions, shieldedTokenRefs } = device.screenTime.state.getValue();
  const { scheduled, delivered } = device.notifications.state.getValue();
  const remainingData = [
    ...device.storage.values.keys(),
    configuration ?? [],
    unlocks,
    actions,
    shieldedTokenRefs,
    scheduled,
    delivered,
  ].flat();
  assertSameItems(
    remainingData.map((item) => JSON.stringify(item)),
    [],
    'Nothing survives deletion',
  );
}
