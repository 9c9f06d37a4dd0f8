import { router } from 'expo-router';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { TreeNode } from '@/core/records';
import { groupAddress } from '@/features/app/addresses';
import { useSettings } from '@/features/app/services';
import { useSingleVisit } from '@/ui/useSingleVisit';

/** Opens a result's group on top of the results, with the result highlighted. */
export function useJump(): (node: TreeNode) => void {
  const { rootId } = useSettings();
  const visit = useSingleVisit();
  return useCallback(
    (node) => {
      Keyboard.dismiss();
      visit(() => router.push(groupAddress(node.parentId, rootId, node.id)));
    },
    [rootId, visit],
  );
}
