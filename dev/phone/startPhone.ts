import AsyncStorage from '@react-native-async-storage/async-storage';

import { getScenario } from '../scenarios';
import { installScenario } from '../scenarios/installScenario';
import { createSimulatedPhone, type SimulatedPhone } from './createSimulatedPhone';
import { followBrowserState } from './followBrowserState';
import type { PhoneSnapshot } from './phoneState';

const SNAPSHOT_KEY = 'preview.phone';

/** Starts from the scenario in the URL if there is one, otherwise from the previous page load. */
export async function startPhone(): Promise<SimulatedPhone> {
  const url = new URL(location.href);
  const scenarioName = url.searchParams.get('scenario');
  const snapshot =
    scenarioName === null
      ? readSnapshot()
      : await installScenario(getScenario(scenarioName), AsyncStorage);
  const phone = createSimulatedPhone(snapshot, AsyncStorage);
  followBrowserState(phone);
  persistSnapshots(phone);

  // Without the parameter, a reload keeps the user's changes.
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
  return phone;
}

function readSnapshot(): PhoneSnapshot {
  return JSON.parse(localStorage.getItem(SNAPSHOT_KEY) ?? '{}') as PhoneSnapshot;
}

function persistSnapshots({ fakes, state }: SimulatedPhone): void {
  function writeSnapshot(): void {
    const snapshot: PhoneSnapshot = {
      clockOffsetMilliseconds: fakes.clock.getNow().getTime() - Date.now(),
      phone: state.getValue(),
      screenTime: fakes.screenTime.state.getValue(),
      notifications: fakes.notifications.state.getValue(),
    };
    localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
  }

  state.subscribe(writeSnapshot);
  fakes.screenTime.state.subscribe(writeSnapshot);
  fakes.notifications.state.subscribe(writeSnapshot);
  addEventListener('pagehide', writeSnapshot);
}
