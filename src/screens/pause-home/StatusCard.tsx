import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DoorShape } from '@/components/illustrations/DoorShape';
import { Illustration } from '@/components/illustrations/Illustration';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardClip } from '@/components/ui/CardClip';
import { Heading } from '@/components/ui/Heading';
import { BORDER_WIDTHS, SPACING } from '@/constants/tokens';
import { useClockTimeFormatter } from '@/hooks/useClockTimeFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { isPausingOn, type PauseStatus } from '@/lib/pause/getPauseStatus';

import { describePauseStatus } from './describePauseStatus';
import { StatusControls } from './StatusControls';

export function StatusCard({ status }: { status: PauseStatus }): ReactNode {
  const { title, detail } = describePauseStatus(status, useClockTimeFormatter());
  const isLargeText = useIsLargeText();
  return (
    <Card accent="blue" style={styles.card}>
      <CardClip>
        <View style={styles.summary}>
          <View style={styles.text}>
            <Heading>{title}</Heading>
            <AppText variant="secondary" color="mutedText">
              {detail}
            </AppText>
          </View>
          {!isLargeText && (
            <View style={styles.door}>
              <Illustration viewBox="-4 -26 146 212" preserveAspectRatio="xMaxYMax meet">
                <DoorShape isLit={isPausingOn(status)} />
              </Illustration>
            </View>
          )}
        </View>
        {status.kind !== 'unreadable' && (
          <View style={styles.controls}>
            <StatusControls status={status} />
          </View>
        )}
      </CardClip>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { padding: 0 },
  summary: { minHeight: 132, flexDirection: 'row' },
  text: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xxs,
  },
  door: { width: 88 },
  controls: {
    borderTopWidth: BORDER_WIDTHS.row,
    borderTopColor: theme.accents.blue.borderColor,
    backgroundColor: theme.colors.surface,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
