import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FeatureList } from '@/components/ui/FeatureList';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';

export function IntroCard({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { screenTime } = useServices();
  return (
    <FeatureList
      accent="violet"
      header={
        <View style={styles.header}>
          <Heading variant="label" color="violet" style={styles.title}>
            What happens next
          </Heading>
          <IconButton icon="close" label="Dismiss" color="violet" onPress={onDismiss} />
        </View>
      }
      items={[
        {
          icon: 'pause',
          title: 'A pause comes first',
          subtitle: screenTime.canOpenAppFromShield
            ? 'Open one of your apps, then tap “Open\u00A0for…”.'
            : "Open one of your apps, tap “Open\u00A0for…”, then Ajar's notification.",
        },
        {
          icon: 'weather-windy',
          title: 'One breath, here in Ajar',
          subtitle: 'Choose a time, or put the phone down.',
        },
        {
          icon: 'swap-horizontal',
          title: 'Switch back to your app',
          subtitle: 'The pause returns when the time is up.',
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
    marginVertical: -SPACING.xxs,
  },
  title: { flex: 1 },
});
