import Folder from 'lucide-react-native/icons/folder';
import Link from 'lucide-react-native/icons/link';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TreeNode } from '@/core/records';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { makeStyles, radius } from './theme';

interface Props {
  node: Pick<TreeNode, 'type' | 'thumbFile' | 'link'>;
  size?: number;
}

/** A node's first photo, or an icon for its kind. */
export function Thumbnail({ node, size = 56 }: Props): ReactElement {
  const styles = useStyles();
  const group = node.type === 'group';
  return (
    <View style={[styles.tile, group && styles.group, { width: size, height: size }]}>
      {node.thumbFile ? (
        <Photo file={node.thumbFile} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon
          glyph={group ? Folder : node.link ? Link : StickyNote}
          color={group ? 'accent' : 'muted'}
          size={Math.min(36, size * 0.44)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  group: { backgroundColor: colors.accentSoft },
}));
