import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { StoreErrorNotice } from '@/components/StoreErrorNotice';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useOpenAppPicker } from '@/hooks/useOpenAppPicker';
import { isPausingOn, mayHaveShields } from '@/lib/pause/getPauseStatus';
import { buildSelectionRequest } from '@/lib/pause/pauseRequest';

import { IntroCard } from './IntroCard';
import { PauseNotices } from './PauseNotices';
import { PracticeButtons } from './PracticeButtons';
import { StatusCard } from './StatusCard';
import { usePauseStatus } from './usePauseStatus';

type PauseHomeScreenProps = StaticScreenProps<{ isIntroVisible: boolean } | undefined>;

export function PauseHomeScreen({ route }: PauseHomeScreenProps): ReactNode {
  const navigation = useNavigation();
  const { clock, createId } = useServices();
  const { pause } = useRuntime();
  const status = usePauseStatus();
  const openAppPicker = useOpenAppPicker();
  const isPausing = isPausingOn(status);

  function showSheetForSelection(): void {
    pause.sheet.showRequest(buildSelectionRequest(createId(), clock.getNow()));
  }

  return (
    <Screen header={<TabHeader title="Pause" />}>
      <StatusCard status={status} />
      <StoreErrorNotice storeName="settings" />
      <StoreErrorNotice storeName="appSelection" />
      <StoreErrorNotice storeName="unlocks" />
      <StoreErrorNotice storeName="pauseEvents" />
      {isPausing && route.params?.isIntroVisible && (
        <IntroCard onDismiss={() => navigation.setParams({ isIntroVisible: false })} />
      )}
      {isPausing && <PauseNotices />}
      <PracticeButtons />
      <Button variant="outline" icon="apps" label="Edit apps" onPress={openAppPicker} />

      {mayHaveShields(status) && (
        <Button variant="text" label="Open my apps for a while" onPress={showSheetForSelection} />
      )}
    </Screen>
  );
}
