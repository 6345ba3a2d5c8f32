import { buildPickerResult } from '@dev/fakes/screenTime/fakeSelection';
import { OTHER_TOKEN_REF, TOKEN_REF } from '@test/builders';
import { addSeconds } from 'date-fns/addSeconds';
import fc from 'fast-check';

import { FAULTY_METHODS, type Simulation } from './createSimulation';
import { checkNothingSurvivesDeletion, checkStatusMatchesShields } from './invariants';

const TOKEN_REFS = [TOKEN_REF, OTHER_TOKEN_REF, 'category:first'];

/** `toString` makes a counterexample readable. */
function defineCommand<Parameter>(
  name: string,
  parameter: fc.Arbitrary<Parameter>,
  run: (simulation: Simulation, value: Parameter) => unknown,
  weight = 1,
) {
  const arbitrary = parameter.map((value) => ({
    run: (simulation: Simulation) => run(simulation, value),
    toString: () => `${name}(${JSON.stringify(value)})`,
  }));
  return { arbitrary, weight };
}

function pressShield(
  { device, expectedEventIds }: Simulation,
  { tokenRef, button, canOpenAppFromShield },
) {
  if (!device.screenTime.isShielded(tokenRef)) return;
  device.appState.setStatus('background');
  device.screenTime.updateState({ canOpenAppFromShield });
  const response = device.screenTime.pressShieldButton(tokenRef, button);
  for (const { eventId } of device.screenTime.state.getValue().actions)
    expectedEventIds.add(eventId);
  if (response === 'openApp') device.appState.setStatus('active');
}

function tapNotification({ device }: Simulation) {
  const [notification] = device.notifications.state.getValue().delivered;
  if (!notification) return;
  device.notifications.tapNotification(notification.identifier);
  device.appState.setStatus('active');
}

async function deleteAllData(simulation: Simulation) {
  const lifecycle = simulation.getLifecycle();
  void lifecycle.deleteAllData();
  await simulation.device.clock.advanceSeconds(10);
  if (lifecycle.getValue().phase === 'deletionFailed') {
    simulation.clearFaults();
    await lifecycle.deleteAllData();
  }
  // Long enough for any timer of the stopped runtime to write.
  await simulation.device.clock.advanceSeconds(120);
  simulation.expectedEventIds.clear();
  checkNothingSurvivesDeletion(simulation);
}

const NO_PARAMETER = fc.constant(null);
const pressArbitrary = fc.record({
  tokenRef: fc.constantFrom(...TOKEN_REFS),
  button: fc.constantFrom('primary', 'primary', 'secondary'),
  canOpenAppFromShield: fc.boolean(),
});
const callFaultArbitrary = fc.tuple(
  fc.constantFrom(...FAULTY_METHODS),
  fc.constantFrom('reject', 'hang', 'hangAfterEffect'),
);
const settingsChangesArbitrary = fc.record({
  pausingEnabled: fc.constantFrom(true, true, false),
  windDownEnabled: fc.boolean(),
});

export const commandArbitrary = fc.oneof(
  defineCommand('pressShield', pressArbitrary, pressShield, 14),
  defineCommand('tapNotification', NO_PARAMETER, tapNotification, 3),
  defineCommand(
    'chooseOpen',
    fc.integer({ min: 1, max: 60 }),
    ({ getRuntime }, minutes) => void getRuntime().pause.sheet.chooseOpen(minutes),
    4,
  ),
  defineCommand(
    'choosePutDown',
    NO_PARAMETER,
    ({ getRuntime }) => getRuntime().pause.sheet.choosePutDown(),
    3,
  ),
  defineCommand(
    'closeSheet',
    NO_PARAMETER,
    ({ getRuntime }) => getRuntime().pause.sheet.closeSheet(),
    3,
  ),
  defineCommand(
    'cancelUnlocks',
    NO_PARAMETER,
    ({ getRuntime }) => void getRuntime().pause.cancelUnlocks(),
    2,
  ),
  defineCommand(
    'setAppStatus',
    fc.constantFrom('active', 'inactive', 'background'),
    ({ device }, status) => device.appState.setStatus(status),
    5,
  ),
  defineCommand(
    'advanceSeconds',
    fc.constantFrom(1, 3, 59, 61, 601, 3600),
    ({ device }, seconds) => device.clock.advanceSeconds(seconds),
    6,
  ),
  defineCommand(
    'shiftWallClock',
    fc.constantFrom(-86_400, -700, -30, 30, 700, 86_400),
    ({ device }, seconds) => device.clock.setWallClock(addSeconds(device.clock.getNow(), seconds)),
    3,
  ),
  defineCommand('relaunchApp', NO_PARAMETER, ({ relaunchApp }) => relaunchApp(), 3),
  defineCommand(
    'saveSelection',
    fc.subarray(TOKEN_REFS),
    ({ getRuntime }, tokenRefs) =>
      getRuntime().pause.saveSelection(tokenRefs.length > 0 ? buildPickerResult(tokenRefs) : null),
    4,
  ),
  defineCommand(
    'updateSettings',
    settingsChangesArbitrary,
    ({ getRuntime }, changes) =>
      getRuntime().stores.settings.update((settings) => ({ ...settings, ...changes })),
    2,
  ),
  defineCommand('revokeAuthorization', NO_PARAMETER, ({ device }) =>
    device.screenTime.revokeAuthorization(),
  ),
  defineCommand(
    'requestAccess',
    NO_PARAMETER,
    ({ getRuntime }) => void getRuntime().pause.requestAccess(),
    3,
  ),
  defineCommand(
    'injectCallFault',
    callFaultArbitrary,
    ({ callFaults }, [method, fault]) => callFaults.set(method, fault),
    5,
  ),
  defineCommand(
    'setWritesFailing',
    fc.boolean(),
    ({ device }, isFailing) => device.storage.setWritesFailing(isFailing),
    3,
  ),
  defineCommand('checkStatusMatchesShields', NO_PARAMETER, checkStatusMatchesShields, 2),
  defineCommand('deleteAllData', NO_PARAMETER, deleteAllData),
);
