import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { GROOMING_LABELS } from '../../config/styleLabels';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGroomingPreference, selectStyleProfile } from '../../store/slices/settingsSlice';
import { updateSettings } from '../../store/thunks/settingsThunks';
import { describeStyleProfile } from '../../utils/styleProfile';
import { Card } from '../Card';
import { ChoiceGroup } from '../ChoiceGroup';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';

export function StyleSettings(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const styleProfile = useAppSelector(selectStyleProfile);
  const groomingPreference = useAppSelector(selectGroomingPreference);
  return (
    <Card>
      <ListRow
        icon="account-heart-outline"
        tone="accent"
        title="Style profile"
        detail={describeStyleProfile(styleProfile) ?? 'Hair, skin and style'}
        onPress={() => navigation.navigate('StyleProfile')}
      />
      <Divider />
      <ChoiceGroup
        title="Grooming tips to show"
        labels={GROOMING_LABELS}
        value={groomingPreference}
        onChange={groomingPref => dispatch(updateSettings({ groomingPref }))}
      />
    </Card>
  );
}
