import type { ReactElement } from 'react';

import { AppText } from '../components/AppText';
import { SupportResourceCard } from '../components/coach/SupportResourceCard';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { BODY_IMAGE_RESOURCES, CRISIS_LINES } from '../config/supportResources';

export function SupportScreen(): ReactElement {
  return (
    <Screen title="Support">
      <AppText variant="headline" role="heading">
        You don’t have to carry it alone
      </AppText>
      <AppText>
        No score says anything about your worth. If things feel heavy, a real person can listen
        right now.
      </AppText>
      <Notice
        icon="alarm-light-outline"
        tone="warning"
        title="In immediate danger?"
        message="Call your local emergency number, such as 911, 999 or 112."
      />
      <Section title="Talk to someone" subtitle="Confidential, day and night.">
        <SupportResourceCard resources={CRISIS_LINES} />
      </Section>
      <Section title="Body image">
        <SupportResourceCard resources={BODY_IMAGE_RESOURCES} />
      </Section>
    </Screen>
  );
}
