import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StepProgress } from '@/components/ui/StepProgress';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { upsertPauseEvents } from '@/lib/pause/pauseEvents';
import { buildStuckEvent, type StuckOutcome } from '@/lib/practice/buildStuckEvent';

import { ActivityStep } from './ActivityStep';
import { BreathStep } from './BreathStep';
import { LockReminder } from './LockReminder';
import { NoticeStep } from './NoticeStep';
import { useActivitySelection } from './useActivitySelection';

const TITLE = 'Stuck scrolling';
const STEP_COUNT = 3;

export function StuckScreen(): ReactNode {
  const navigation = useNavigation();
  const { clock, createId } = useServices();
  const { pause, stores } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const selection = useActivitySelection();
  const [eventId] = useState(createId);
  const [stepIndex, setStepIndex] = useState(0);
  const [isLockReminderVisible, setIsLockReminderVisible] = useState(false);

  function recordOutcome(outcome: StuckOutcome): void {
    const event = buildStuckEvent(eventId, clock.getNow(), outcome);
    void stores.pauseEvents.update((events) => upsertPauseEvents(events, [event]));
  }

  function showNextStep(): void {
    // Stored at once, so that a run survives leaving early or termination of the app.
    if (stepIndex === 0) recordOutcome('dismissed');
    setStepIndex(stepIndex + 1);
  }

  function showLockReminder(): void {
    recordOutcome('put_down');
    void pause.cancelUnlocks();
    setIsLockReminderVisible(true);
  }

  function finishRun(): void {
    if (selection.activity !== '') showSnackbar({ message: `Next: ${selection.activity}` });
    navigation.goBack();
  }

  if (isLockReminderVisible) return <LockReminder activity={selection.activity} />;

  const header =
    stepIndex === 0 ? (
      <ScreenHeader leading="close" title={TITLE} />
    ) : (
      <ScreenHeader
        title={TITLE}
        onLeadingPress={() => setStepIndex(stepIndex - 1)}
        trailing={{ icon: 'close', label: 'Close', onPress: () => navigation.goBack() }}
      />
    );
  const footer =
    stepIndex < STEP_COUNT - 1 ? (
      <Button label="Next" onPress={showNextStep} />
    ) : (
      <>
        <Button
          variant="outline"
          accent="amber"
          label="Lock my phone for now"
          onPress={showLockReminder}
        />
        <Button variant="outline" accent="amber" label="Done" onPress={finishRun} />
      </>
    );
  return (
    // The key resets the scroll position for each step.
    <Screen key={stepIndex} header={header} footer={footer}>
      <StepProgress accent="amber" stepIndex={stepIndex} stepCount={STEP_COUNT} />
      {stepIndex === 0 && <NoticeStep />}
      {stepIndex === 1 && <BreathStep />}
      {stepIndex === 2 && <ActivityStep selection={selection} />}
    </Screen>
  );
}
