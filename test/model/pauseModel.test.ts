import fc from 'fast-check';

import { flushPromises } from '@test/flushPromises';

import * as pauseEvents from '@/lib/pause/pauseEvents';

import { commandArbitrary } from './commands';
import { createSimulation } from './createSimulation';
import { checkOneEventPerRequest, checkStatusMatchesShields } from './invariants';

function checkModel({ injectDefect = (_device) => {}, endOnFailure = false } = {}) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { maxLength: 50, size: 'max' }),
      async (commands) => {
        const simulation = createSimulation();
        injectDefect(simulation.device);
        await flushPromises();
        for (const command of commands) {
          await command.run(simulation);
          await flushPromises();
        }
        await checkStatusMatchesShields(simulation);
        await checkOneEventPerRequest(simulation);
      },
    ),
    {
      seed: 1,
      numRuns: Number(process.env.MODEL_RUN_COUNT ?? 500),
      endOnFailure,
      includeErrorInReport: true,
    },
  );
}

afterEach(() => jest.restoreAllMocks());

test('the invariants hold for random sequences of actions and faults', async () => {
  await expect(checkModel()).resolves.toBeUndefined();
}, 600_000);

test.each([
  {
    defect: 'active Unlocks are not reported',
    invariant: 'Status matches shields',
    injectDefect: ({ screenTime }) =>
      jest.spyOn(screenTime, 'getActiveUnlocks').mockResolvedValue([]),
  },
  {
    defect: 'events are appended without deduplication',
    invariant: 'One event per request',
    injectDefect: () =>
      jest
        .spyOn(pauseEvents, 'upsertPauseEvents')
        .mockImplementation((storedEvents, events) => [...storedEvents, ...events]),
  },
  {
    defect: 'failed writes are reported as saved',
    invariant: 'One event per request',
    injectDefect: ({ storage }) => {
      const { setItem } = storage;
      storage.setItem = (key, value) => setItem(key, value).catch(() => {});
    },
  },
  {
    defect: 'deletion skips the App Group files',
    invariant: 'Nothing survives deletion',
    injectDefect: ({ screenTime }) =>
      jest.spyOn(screenTime, 'clearSharedState').mockResolvedValue(),
  },
])('"$invariant" fails when $defect', async ({ invariant, injectDefect }) => {
  await expect(checkModel({ injectDefect, endOnFailure: true })).rejects.toThrow(invariant);
});
