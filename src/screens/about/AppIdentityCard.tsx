import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DoorShape } from '@/components/illustrations/DoorShape';
import { Illustration } from '@/components/illustrations/Illustration';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardClip } from '@/components/ui/CardClip';
import { Heading } from '@/components/ui/Heading';
import { SPACING } from '@/constants/tokens';

import { version } from '../../../package.json';

export function AppIdentityCard(): ReactNode {
  return (
    <Card accent="blue" style={styles.card}>
      <CardClip style={styles.row}>
        <View style={styles.text}>
          <Heading variant="wordmark" color="blue">
            Ajar
          </Heading>
          <AppText variant="rowTitle">A pause, never a lock.</AppText>
          <AppText variant="secondary" color="mutedText">
            Version {version}
          </AppText>
        </View>
        <View style={styles.illustration}>
          <Illustration viewBox="-10 -28 150 220" preserveAspectRatio="xMidYMax meet">
            <DoorShape />
          </Illustration>
        </View>
      </CardClip>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: 'row' },
  text: { flex: 1, gap: SPACING.xxs, padding: SPACING.md, paddingRight: 0 },
  illustration: { width: 110 },
});
