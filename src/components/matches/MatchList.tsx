import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectUnlockedMatchCount } from '../../store/selectors/gates';
import { selectSavedMatches } from '../../store/slices/matchesSlice';
import { selectStyleProfile } from '../../store/slices/settingsSlice';
import type { MatchSection, ScanMatches } from '../../types/matches';
import type { Scan } from '../../types/scan';
import { filterMatches } from '../../utils/matchFilter';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { screenStyles } from '../screenStyles';
import { LockedMatchesCard } from './LockedMatchesCard';
import { MatchCard } from './MatchCard';
import { MatchListHeader } from './MatchListHeader';
import { StylesToAvoidSection } from './StylesToAvoidSection';

interface MatchListProps {
  scan: Scan;
  matches: ScanMatches;
  section: MatchSection;
  onBrowse: () => void;
}

export function MatchList({ scan, matches, section, onBrowse }: MatchListProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.screen;
  const profile = useAppSelector(selectStyleProfile);
  const savedMatches = useAppSelector(selectSavedMatches);
  const unlockedCountPerCategory = useAppSelector(selectUnlockedMatchCount);

  const isSavedSection = section === 'saved';
  const items = isSavedSection
    ? savedMatches
    : filterMatches(matches.recommendations, section, profile);
  // A saved match was unlocked when it was saved, and stays so.
  const unlockedCount = isSavedSection ? items.length : unlockedCountPerCategory;
  const lockedCount = items.length - unlockedCount;
  const stylesToAvoid = matches.stylesToAvoid.filter(({ category }) => category === section);

  return (
    <FlatList
      data={items.slice(0, unlockedCount)}
      initialNumToRender={5}
      windowSize={7}
      contentContainerStyle={[screenStyles.content, { paddingBottom }]}
      renderItem={({ item, index }) => (
        <MatchCard recommendation={item} scan={scan} isTopMatch={index === 0 && !isSavedSection} />
      )}
      ListHeaderComponent={
        isSavedSection ? null : <MatchListHeader scan={scan} category={section} />
      }
      ListEmptyComponent={
        <EmptyState
          scene="emptyMatches"
          title="Nothing here yet"
          message="Open a style and tap Save to keep it for your next appointment."
        >
          <Button label="Browse hairstyles" onPress={onBrowse} />
        </EmptyState>
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        <>
          {!isSavedSection && lockedCount > 0 && (
            <LockedMatchesCard
              category={section}
              lockedCount={lockedCount}
              shape={scan.faceShape}
            />
          )}
          {stylesToAvoid.length > 0 && <StylesToAvoidSection items={stylesToAvoid} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
