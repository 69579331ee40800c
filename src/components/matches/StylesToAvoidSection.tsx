import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import type { StyleToAvoid } from '../../types/matches';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Section } from '../Section';

interface StylesToAvoidSectionProps {
  items: StyleToAvoid[];
}

export function StylesToAvoidSection({ items }: StylesToAvoidSectionProps): ReactElement {
  return (
    <Section title="Less of a match" subtitle="If you love one of these, wear it anyway.">
      <Card>
        {items.map(({ title, reason }, index) => (
          <Fragment key={title}>
            {index > 0 && <Divider />}
            <View>
              <AppText variant="label">{title}</AppText>
              <AppText variant="detail">{reason}</AppText>
            </View>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
