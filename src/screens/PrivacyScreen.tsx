import type { ReactElement } from 'react';

import { LegalText } from '../components/legal/LegalText';
import { Screen } from '../components/Screen';
import { PRIVACY_POLICY } from '../config/privacyPolicy';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <LegalText document={PRIVACY_POLICY} />
    </Screen>
  );
}
