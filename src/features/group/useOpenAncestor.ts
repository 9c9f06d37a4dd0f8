import { router, useNavigation } from 'expo-router';
import { groupAddress } from '@/features/app/addresses';
import { useSettings } from '@/features/app/services';

/** Goes back to a group that is already in the stack, so that Back does not retrace the way down. */
export function useOpenAncestor(): (groupId: string) => void {
  const navigation = useNavigation();
  const { rootId } = useSettings();
  return (groupId) => {
    const routes = navigation.getState()?.routes ?? [];
    const found = routes.findIndex(({ name, params }) =>
      groupId === rootId
        ? name === 'index'
        : name === 'group/[id]' && (params as { id?: string } | undefined)?.id === groupId,
    );
    if (found < 0) router.replace(groupAddress(groupId, rootId));
    else if (found < routes.length - 1) router.dismiss(routes.length - 1 - found);
  };
}
