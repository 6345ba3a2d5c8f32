import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useScreenTimeRequest } from '@/hooks/useScreenTimeRequest';

export function AccessControls(): ReactNode {
  const navigation = useNavigation();
  const { linking } = useServices();
  const { requestAccess, denialMessage } = useScreenTimeRequest(() =>
    navigation.navigate('AppPicker'),
  );
  return (
    <View style={styles.controls}>
      {denialMessage !== null && <AppText variant="secondary">{denialMessage}</AppText>}
      <View style={styles.buttons}>
        <Button label="Try again" onPress={requestAccess} style={styles.button} />
        <Button
          variant="text"
          label="Open Settings"
          onPress={linking.openSettings}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingVertical: SPACING.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  button: { flexGrow: 1 },
});
