import type { Identified, MutationDefinition } from './mutations';
import { useWrite } from './use-write';
import { useAppNavigation } from '../features/use-app-navigation';

interface SoftDeleteMutations<Item extends Identified> {
  remove: MutationDefinition<Item, null>;
  update: MutationDefinition<Item, { deleted?: boolean }>;
}

/** Returns the action that deletes a record, offers Undo and leaves the screen. */
export function useDeleteRecord<Item extends Identified>(
  mutations: SoftDeleteMutations<Item>,
  message: string,
) {
  const navigation = useAppNavigation();
  const remove = useWrite(mutations.remove);
  const update = useWrite(mutations.update);

  return async (recordId: string, label: string) => {
    const onUndo = () => update.enqueue({ recordId, label, input: { deleted: false } });
    if (await remove.enqueue({ recordId, label, input: null, message, onUndo })) {
      navigation.goBack();
    }
  };
}
