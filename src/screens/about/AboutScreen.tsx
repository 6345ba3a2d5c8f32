import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { InfoRow } from '@/components/ui/InfoRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';

import { AppIdentityCard } from './AppIdentityCard';

export function AboutScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="About and safety" />}>
      <AppIdentityCard />
      <Card accent="amber">
        <Heading variant="label" color="amber">
          If you need help now
        </Heading>
        <AppText variant="rowTitle">
          If you or someone else is in immediate danger, call your local emergency number.
        </AppText>
        <AppText color="mutedText">
          Ajar is not therapy, diagnosis, treatment or a crisis service. If things feel heavy, a
          doctor or someone you trust is a good place to start.
        </AppText>
      </Card>
      <Section label="Who it's for">
        <Card>
          <AppText variant="rowTitle">
            People who are tired of fighting their phone, and of feeling bad about it.
          </AppText>
          <AppText color="mutedText">
            Ajar offers a breath and a question, then leaves the choice to you. You can always open
            your apps, and you can skip or stop any practice.
          </AppText>
        </Card>
      </Section>
      <Section label="Credits and licences">
        <InfoRow
          overline="Font"
          title="Archivo"
          subtitle="Copyright 2020 The Archivo Project Authors. SIL Open Font License 1.1."
        />
        <InfoRow
          overline="Icons"
          title="Material Design Icons"
          subtitle="By Pictogrammers. Apache License 2.0. Drawn with Expo Vector Icons, copyright Joel Arvidsson and 650 Industries. MIT License."
        />
        <InfoRow
          overline="Voice"
          title="RHVoice Slt"
          subtitle="The recordings are read by a synthesized voice: Slt, from RHVoice by Olga Yakovleva and contributors, built from speech recorded at Carnegie Mellon University. Their scripts are model-written."
        />
      </Section>
    </Screen>
  );
}
