import { Fragment, type ReactElement } from 'react';

import type { SupportResource } from '../../config/supportResources';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/slices/toastSlice';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';

const RESOURCE_ICONS = {
  call: 'phone-outline',
  text: 'message-text-outline',
  website: 'web',
} as const;

interface SupportResourceCardProps {
  resources: SupportResource[];
}

export function SupportResourceCard({ resources }: SupportResourceCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const { device } = useServices();

  async function openResource({ url, detail }: SupportResource): Promise<void> {
    try {
      await device.openUrl(url);
    } catch {
      dispatch(toastShown({ tone: 'info', title: 'Couldn’t open that here', message: detail }));
    }
  }

  return (
    <Card>
      {resources.map((resource, index) => (
        <Fragment key={resource.url}>
          {index > 0 && <Divider />}
          <ListRow
            icon={RESOURCE_ICONS[resource.kind]}
            tone="violet"
            title={resource.name}
            detail={resource.detail}
            onPress={() => openResource(resource)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
