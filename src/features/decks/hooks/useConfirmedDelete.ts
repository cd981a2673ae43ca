import { useAction } from '@/hooks/useAction';
import { deleteRecord } from '@/services/library/commands/decks';
import { askToConfirm } from '@/state/prompts';
import { useServices } from '@/state/services';

interface Deletion {
  kind: Parameters<typeof deleteRecord>[1];
  id: string;
  title: string;
  /** What goes with it. */
  loses: string;
}

export const useConfirmedDelete = (): ((deletion: Deletion) => void) => {
  const { library } = useServices();
  return useAction(async ({ kind, id, title, loses }: Deletion) => {
    const isConfirmed = await askToConfirm({
      title,
      message: `This removes ${loses}. It can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });

    if (isConfirmed) await deleteRecord(library, kind, id);
  }).run;
};
