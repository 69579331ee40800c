import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../store/hooks';
import { deleteScan } from '../../store/thunks/scanThunks';
import type { Scan } from '../../types/scan';
import { Dialog } from '../Dialog';

interface DeleteScanDialogProps {
  /** The scan to delete, or null while the dialog is hidden. */
  scan: Scan | null;
  onClose: () => void;
}

export function DeleteScanDialog({ scan, onClose }: DeleteScanDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  function confirmDeletion(): void {
    onClose();
    if (scan) {
      haptics.trigger('light');
      void dispatch(deleteScan(scan));
    }
  }

  return (
    <Dialog
      isVisible={scan !== null}
      title="Delete this scan?"
      message="Its photo, scores and matches leave your phone for good. Your plan and saved styles stay, and a used free scan isn’t given back."
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onDismiss={onClose}
    />
  );
}
