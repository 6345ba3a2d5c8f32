import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SingleBreath } from '@/components/breath/SingleBreath';
import { Guidance } from '@/components/practice/Guidance';
import { useIsPauseSheetOpen } from '@/hooks/useIsPauseSheetOpen';

export function BreathStep(): ReactNode {
  const isPauseSheetOpen = useIsPauseSheetOpen();
  return (
    <>
      <Guidance title="Take one breath" message="Or listen to the room instead, if you like." />
      <View style={styles.breath}>
        <SingleBreath accent="amber" size="large" isPaused={isPauseSheetOpen} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  breath: { flexGrow: 1, justifyContent: 'center' },
});
