import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { InfoRow } from '@/components/ui/InfoRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { JournalLockRow } from '@/screens/journal/JournalLockRow';

import { DeleteDataSheet } from './DeleteDataSheet';
import { StoredDataList } from './StoredDataList';

export function PrivacyScreen(): ReactNode {
  const navigation = useNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <Screen header={<ScreenHeader title="Privacy & data" />}>
      <Card accent="blue">
        <Heading>Everything stays on this phone.</Heading>
        <AppText variant="secondary" color="mutedText">
          No account, no ads, no tracking. Ajar never connects to the internet, and keeps nothing
          about what you listen to.
        </AppText>
      </Card>
      <Section label="Your controls">
        <JournalLockRow />
        <LinkRow
          icon="history"
          title="Pause history"
          subtitle="See it, or delete any of it"
          onPress={() => navigation.navigate('PauseHistory')}
        />
        <LinkRow
          icon="trash-can-outline"
          accent="danger"
          title="Delete all my data"
          subtitle="Remove it all and start afresh"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Section>
      <Section label="What is stored">
        <StoredDataList />
      </Section>
      <InfoRow
        icon="cloud-off-outline"
        accent="cyan"
        title="Left out of backups"
        subtitle="Your data isn't in iCloud or computer backups, so it won't move to a new phone. Deleting Ajar deletes it too."
      />
      {isConfirmingDeletion && (
        <Portal>
          <DeleteDataSheet onDismiss={() => setIsConfirmingDeletion(false)} />
        </Portal>
      )}
    </Screen>
  );
}
