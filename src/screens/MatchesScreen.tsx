import { useState, type ReactElement } from 'react';

import { Chip } from '../components/Chip';
import { ChipRow } from '../components/ChipRow';
import { LoadingState } from '../components/LoadingState';
import { MatchesUnavailable } from '../components/matches/MatchesUnavailable';
import { MatchList } from '../components/matches/MatchList';
import { Screen } from '../components/Screen';
import { SECTION_LABELS } from '../config/styleLabels';
import { useScanMatches } from '../hooks/useScanMatches';
import { useAppSelector } from '../store/hooks';
import { selectScanById } from '../store/slices/scansSlice';
import { selectGroomingPreference } from '../store/slices/settingsSlice';
import type { MatchSection } from '../types/matches';
import type { RootScreenProps } from '../types/navigation';
import { listCategories } from '../utils/matchFilter';

export function MatchesScreen({ route }: RootScreenProps<'Matches'>): ReactElement {
  const { scanId } = route.params;
  const scan = useAppSelector(state => selectScanById(state, scanId));
  const matches = useScanMatches(scanId);
  const groomingPreference = useAppSelector(selectGroomingPreference);
  const [chosenSection, setChosenSection] = useState<MatchSection>('hair');

  if (!scan || matches === 'unavailable') {
    return <MatchesUnavailable />;
  }

  const sections: MatchSection[] = [...listCategories(groomingPreference), 'saved'];
  // A new grooming preference can remove the chosen section.
  const section = sections.includes(chosenSection) ? chosenSection : 'hair';

  return (
    <Screen title="Your matches" isScrollable={false}>
      <ChipRow isFullWidth>
        {sections.map(option => (
          <Chip
            key={option}
            label={SECTION_LABELS[option]}
            icon={option === 'saved' ? 'bookmark-outline' : undefined}
            isSelected={option === section}
            onPress={() => setChosenSection(option)}
          />
        ))}
      </ChipRow>
      {matches === 'loading' ? (
        <LoadingState label="Loading matches" />
      ) : (
        <MatchList
          key={section}
          scan={scan}
          matches={matches}
          section={section}
          onBrowse={() => setChosenSection('hair')}
        />
      )}
    </Screen>
  );
}
