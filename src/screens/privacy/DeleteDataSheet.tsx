import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useLifecycle } from '@/contexts/LifecycleContext';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

const CONFIRMATION_WORD = 'DELETE';
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

export function DeleteDataSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const deleteAllData = useExclusiveAction(useLifecycle().deleteAllData);
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.replace(/\s/g, '').toUpperCase() === CONFIRMATION_WORD;

  return (
    <Sheet accent="danger" onDismiss={onDismiss}>
      <Heading autoFocus>Delete all my data?</Heading>
      <AppText color="mutedText">
        Your journal, Instead List, pause history, reminder and chosen apps will be removed. This
        can't be undone.
      </AppText>
      <Section label={FIELD_LABEL}>
        <TextField
          isInSheet
          accent="danger"
          label={FIELD_LABEL}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Section>
      <Button
        variant="outline"
        accent="danger"
        label="Delete all my data"
        isDisabled={!isConfirmed}
        onPress={deleteAllData}
      />
      <Button variant="text" label="Keep my data" onPress={onDismiss} />
    </Sheet>
  );
}
