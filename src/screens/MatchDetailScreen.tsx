import { useState, type ReactElement } from 'react';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { MatchDetailCard } from '../components/matches/MatchDetailCard';
import { MatchesUnavailable } from '../components/matches/MatchesUnavailable';
import { MatchHero } from '../components/matches/MatchHero';
import { MatchTagBadges } from '../components/matches/MatchTagBadges';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useAppDispatch, useAppSelector, useAppStore } from '../store/hooks';
import { selectIsMatchSaved, selectRecommendation } from '../store/slices/matchesSlice';
import { selectScanById } from '../store/slices/scansSlice';
import { shareMatch, toggleSavedMatch } from '../store/thunks/matchThunks';
import type { RootScreenProps } from '../types/navigation';

export function MatchDetailScreen({ route }: RootScreenProps<'MatchDetail'>): ReactElement {
  const { scanId, recommendationId } = route.params;
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const scan = useAppSelector(state => selectScanById(state, scanId));
  const isSaved = useAppSelector(state => selectIsMatchSaved(state, recommendationId));
  // Read once, so that a match saved from another scan stays on screen when it is unsaved.
  const [recommendation] = useState(() =>
    selectRecommendation(store.getState(), scanId, recommendationId),
  );

  if (!scan || !recommendation) {
    return <MatchesUnavailable />;
  }

  return (
    <Screen
      headerAction={
        <IconButton
          icon="export-variant"
          label="Share"
          onPress={() => dispatch(shareMatch(recommendation))}
        />
      }
      footer={
        <Button
          label={isSaved ? 'Saved' : 'Save'}
          accessibilityLabel={isSaved ? 'Saved. Remove from saved' : 'Save'}
          icon={isSaved ? 'bookmark-check' : 'bookmark-outline'}
          variant={isSaved ? 'secondary' : 'primary'}
          onPress={() => dispatch(toggleSavedMatch(recommendation))}
        />
      }
    >
      <MatchHero recommendation={recommendation} scan={scan} />
      <AppText variant="headline" role="heading">
        {recommendation.title}
      </AppText>
      <MatchTagBadges recommendation={recommendation} />
      <Notice
        icon="star-four-points"
        tone="accent"
        title="Why it fits you"
        message={recommendation.reason}
      />
      {recommendation.detail.map(section => (
        <MatchDetailCard key={section.heading} section={section} />
      ))}
    </Screen>
  );
}
