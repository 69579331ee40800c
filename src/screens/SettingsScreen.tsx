import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { ListRow } from '../components/ListRow';
import { ReminderSetting } from '../components/plan/ReminderSetting';
import { Section } from '../components/Section';
import { AppInfo } from '../components/settings/AppInfo';
import { DataSettings } from '../components/settings/DataSettings';
import { MembershipCard } from '../components/settings/MembershipCard';
import { StyleSettings } from '../components/settings/StyleSettings';
import { SubscriptionSettings } from '../components/settings/SubscriptionSettings';
import { TabScreen } from '../components/TabScreen';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <TabScreen title="Settings">
      <MembershipCard />
      <Section title="Preferences">
        <StyleSettings />
        <Card>
          <ReminderSetting />
        </Card>
      </Section>
      <Section title="Subscription">
        <SubscriptionSettings />
      </Section>
      <Section title="Your data">
        <DataSettings />
      </Section>
      <Section title="About">
        <Card>
          <ListRow
            icon="shield-lock-outline"
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <Divider />
          <ListRow
            icon="file-document-outline"
            title="Terms"
            onPress={() => navigation.navigate('Terms')}
          />
        </Card>
      </Section>
      <AppInfo />
    </TabScreen>
  );
}
