import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { AppText } from '../AppText';
import { PhotoGuide } from './PhotoGuide';
import { ScanTerms } from './ScanTerms';

/** On a small screen the terms come first, so that they are visible without scrolling. */
export function ScanIntroduction(): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <>
      <AppText variant="headline" role="heading">
        Take one clear selfie
      </AppText>
      {isCompact && <ScanTerms />}
      <PhotoGuide />
      {!isCompact && (
        <View style={styles.bottomTerms}>
          <ScanTerms />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bottomTerms: { marginTop: 'auto', gap: spacing.md },
});
