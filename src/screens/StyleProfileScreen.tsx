import type { ReactElement } from 'react';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ChoiceGroup } from '../components/ChoiceGroup';
import { Divider } from '../components/Divider';
import { Screen } from '../components/Screen';
import {
  GROOMING_LABELS,
  HAIR_LENGTH_LABELS,
  HAIR_TEXTURE_LABELS,
  SKIN_TYPE_LABELS,
  STYLE_EXPRESSION_LABELS,
} from '../config/styleLabels';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectGroomingPreference, selectStyleProfile } from '../store/slices/settingsSlice';
import { updateSettings } from '../store/thunks/settingsThunks';
import type { RootScreenProps } from '../types/navigation';
import type { StyleProfile } from '../types/settings';

export function StyleProfileScreen({ navigation }: RootScreenProps<'StyleProfile'>): ReactElement {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectStyleProfile);
  const groomingPreference = useAppSelector(selectGroomingPreference);

  function updateProfile(changes: Partial<StyleProfile>): void {
    void dispatch(updateSettings({ styleProfile: { ...profile, ...changes } }));
  }

  return (
    <Screen title="Style profile" footer={<Button label="Done" onPress={navigation.goBack} />}>
      <AppText color="textMuted">
        All optional. Your choices tune your matches and your plan, and stay on your phone.
      </AppText>
      <Card>
        <ChoiceGroup
          title="Hair texture"
          labels={HAIR_TEXTURE_LABELS}
          value={profile.hairTexture}
          onChange={hairTexture => updateProfile({ hairTexture })}
          onClear={() => updateProfile({ hairTexture: null })}
        />
        <Divider />
        <ChoiceGroup
          title="Preferred length"
          labels={HAIR_LENGTH_LABELS}
          value={profile.hairLength}
          onChange={hairLength => updateProfile({ hairLength })}
          onClear={() => updateProfile({ hairLength: null })}
        />
        <Divider />
        <ChoiceGroup
          title="Haircut style"
          labels={STYLE_EXPRESSION_LABELS}
          value={profile.styleExpression}
          onChange={styleExpression => updateProfile({ styleExpression })}
          onClear={() => updateProfile({ styleExpression: null })}
        />
      </Card>
      <Card>
        <ChoiceGroup
          title="Skin type"
          labels={SKIN_TYPE_LABELS}
          value={profile.skinType}
          onChange={skinType => updateProfile({ skinType })}
          onClear={() => updateProfile({ skinType: null })}
        />
        <Divider />
        <ChoiceGroup
          title="Grooming tips"
          labels={GROOMING_LABELS}
          value={groomingPreference}
          onChange={groomingPref => dispatch(updateSettings({ groomingPref }))}
        />
      </Card>
    </Screen>
  );
}
