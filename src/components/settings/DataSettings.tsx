import { useState, type ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { deleteAllData } from '../../store/thunks/deleteAllData';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';

export function DataSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const [dialogStatus, setDialogStatus] = useState<'closed' | 'open' | 'confirmed'>('closed');

  // Deleting replaces the whole navigator, which iOS cannot do under a presented modal.
  function deleteIfConfirmed(): void {
    if (dialogStatus === 'confirmed') {
      setDialogStatus('closed');
      void dispatch(deleteAllData());
    }
  }

  return (
    <>
      <Card>
        <ListRow
          icon="cellphone-lock"
          title="Only on this phone"
          detail="There’s no account or backup. If you reinstall Ovalo or change phones, your scans, plan and chats are lost."
        />
        <Divider />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title="Delete all data"
          onPress={() => setDialogStatus('open')}
        />
      </Card>
      <Dialog
        isVisible={dialogStatus === 'open'}
        title="Delete all data?"
        message={
          'Your scans, plan, chats, settings and reminder will be erased from this phone. This can’t be undone.\n\nA Pro subscription continues until you cancel it in the store.'
        }
        confirmLabel="Delete"
        onConfirm={() => setDialogStatus('confirmed')}
        onDismiss={() => setDialogStatus('closed')}
        onHidden={deleteIfConfirmed}
      />
    </>
  );
}
