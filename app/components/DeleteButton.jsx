import { useIsOffline } from '../hooks/useAppStore';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Button } from './Button';
import { useConfirmation } from './ConfirmationProvider';

/** Calls the async `onDelete` once the user has confirmed `dialog`. */
export function DeleteButton({ label, dialog, onDelete }) {
  const requestConfirmation = useConfirmation();
  const [deleteRecord, isDeleting] = useAsyncAction(onDelete);

  async function confirmDeletion() {
    if (await requestConfirmation(dialog)) await deleteRecord();
  }

  return (
    <Button
      label={label}
      icon="trash-outline"
      variant="destructive"
      isBusy={isDeleting}
      disabled={useIsOffline()}
      onPress={confirmDeletion}
    />
  );
}
