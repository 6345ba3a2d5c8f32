import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppSwitch } from '@/components/ui/AppSwitch';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/tokens';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useObservable } from '@/hooks/useObservable';
import { useOpenAppPicker } from '@/hooks/useOpenAppPicker';
import { useSettings } from '@/hooks/useSettings';
import { mayHaveShields, type PauseStatus } from '@/lib/pause/getPauseStatus';

import { AccessControls } from './AccessControls';

export function StatusControls({ status }: { status: PauseStatus }): ReactNode {
  const { pause } = useRuntime();
  const { settings, updateSettings } = useSettings();
  const pendingRequest = useObservable(pause.pendingRequest);
  const openAppPicker = useOpenAppPicker();

  if (status.kind === 'accessNeeded') return <AccessControls />;
  if (status.kind === 'noSelection')
    return <Button label="Choose apps" onPress={openAppPicker} style={styles.button} />;
  return (
    <View style={styles.controls}>
      {status.kind === 'fault' && (
        <Button label="Try again" onPress={pause.syncPauseState} style={styles.button} />
      )}
      {status.kind === 'unlocked' && (
        <Button
          variant="outline"
          size="small"
          label="Bring the pause back now"
          onPress={() => void pause.cancelUnlocks()}
          style={styles.button}
        />
      )}
      {pendingRequest && mayHaveShields(status) && (
        <Button
          variant="outline"
          size="small"
          label="Choose a time"
          onPress={() => pause.sheet.showRequest(pendingRequest)}
          style={styles.button}
        />
      )}
      <View style={styles.switchRow}>
        <AppText aria-hidden variant="rowTitle">
          Pausing
        </AppText>
        <AppSwitch
          label="Pausing"
          value={settings.pausingEnabled}
          onValueChange={(pausingEnabled) => updateSettings({ pausingEnabled })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  button: { marginVertical: SPACING.xxs },
  switchRow: {
    minHeight: 31,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
