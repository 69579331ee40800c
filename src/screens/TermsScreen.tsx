import type { ReactElement } from 'react';

import { LegalText } from '../components/legal/LegalText';
import { Screen } from '../components/Screen';
import { TERMS_OF_USE } from '../config/termsOfUse';

export function TermsScreen(): ReactElement {
  return (
    <Screen title="Terms">
      <LegalText document={TERMS_OF_USE} />
    </Screen>
  );
}
