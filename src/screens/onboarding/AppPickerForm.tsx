import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { MAX_TOKEN_COUNT, OPEN_MINUTES_PRESETS } from '@/constants/limits';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useSettings } from '@/hooks/useSettings';
import { countTokens, exceedsTokenLimit } from '@/lib/pause/selection';
import type { PickerResult } from '@/services/ScreenTime';

import { DiscardChangesGuard } from './DiscardChangesGuard';
import { SelectionCard } from './SelectionCard';
import { useFinishSetup } from './useFinishSetup';

export function AppPickerForm({
  savedSelection,
}: {
  savedSelection: PickerResult | null;
}): ReactNode {
  const navigation = useNavigation();
  const { screenTime } = useServices();
  const { pause } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const { settings, updateSettings } = useSettings();
  const { permission } = useNotificationPermission();
  const finishSetup = useFinishSetup();
  const [selection, setSelection] = useState(savedSelection);
  const [defaultOpenMinutes, setDefaultOpenMinutes] = useState(settings.defaultOpenMinutes);
  const [hadSelection] = useState(savedSelection !== null);
  const isOverLimit = selection !== null && exceedsTokenLimit(selection);

  const presentPicker = useExclusiveAction(() =>
    screenTime.presentPicker(selection?.selectionBlob ?? null).then(
      (result) => {
        if (result) setSelection(countTokens(result) > 0 ? result : null);
      },
      () => showSnackbar({ isError: true, message: "Couldn't open the list of apps. Try again." }),
    ),
  );

  function saveChanges(): void {
    pause.saveSelection(selection);
    // The shields are now applied, so `onboarded` lets a relaunch reach the Pausing switch.
    updateSettings({ defaultOpenMinutes, onboarded: true });
    const isFirstSelection = selection !== null && !hadSelection;
    const needsNotifications = selection !== null && !screenTime.canOpenAppFromShield;
    if (needsNotifications && permission === 'undetermined')
      navigation.navigate('NotificationAccess', { isFirstSelection });
    else finishSetup({ isFirstSelection });
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          variant={selection ? 'filled' : 'outline'}
          label="Save"
          isDisabled={isOverLimit}
          onPress={saveChanges}
        />
      }
    >
      <Heading variant="title">Choose apps</Heading>
      {isOverLimit ? (
        <Notice
          title={`That's more than ${MAX_TOKEN_COUNT} apps`}
          message={`Your iPhone can pause up to ${MAX_TOKEN_COUNT} single apps. Choose a whole category instead, or fewer apps.`}
        />
      ) : (
        <AppText color="mutedText">
          Start with the ones you open without meaning to. One or two is plenty.
        </AppText>
      )}
      <SelectionCard selection={selection} />
      <Button
        variant={selection ? 'outline' : 'filled'}
        label={selection ? 'Change apps' : 'Choose apps'}
        onPress={presentPicker}
      />
      <Section label="Usually open for">
        <ChipGroup<number>
          label="Usually open for"
          options={OPEN_MINUTES_PRESETS}
          value={defaultOpenMinutes}
          onChange={setDefaultOpenMinutes}
          formatOption={(minutes) => `${minutes} min`}
        />
        <AppText variant="secondary" color="mutedText">
          You can pick another time at each pause.
        </AppText>
      </Section>
      <DiscardChangesGuard
        hasChanges={selection?.selectionBlob !== savedSelection?.selectionBlob}
      />
    </Screen>
  );
}
