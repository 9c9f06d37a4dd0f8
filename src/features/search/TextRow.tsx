import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ItemText, TreeNode } from '@/core/records';
import { formatTags } from '@/ui/format';
import { Text } from '@/ui/Text';
import { Thumbnail } from '@/ui/Thumbnail';
import { Touchable } from '@/ui/Touchable';
import { excerpt } from './excerpt';
import { Marked } from './Marked';
import { PathLine } from './PathLine';
import { useRowStyles } from './rowStyles';

export interface TextRowHit {
  node: TreeNode;
  path: TreeNode[];
  field: keyof ItemText;
}

interface Props {
  hit: TextRowHit;
  query: string;
  testID: string;
  onPress: (node: TreeNode) => void;
}

/** What two lines of a name can hold before a match is cut off. */
const NAME_LEAD = 44;

export const TextRow = memo(function TextRow({ hit, query, testID, onPress }: Props): ReactElement {
  const styles = useRowStyles();
  const { node, path, field } = hit;
  const elsewhere = field === 'name' ? '' : field === 'tags' ? formatTags(node.tags) : node[field];
  const name = node.name.length > NAME_LEAD ? excerpt(node.name, query, NAME_LEAD) : node.name;
  return (
    <Touchable testID={testID} onPress={() => onPress(node)} style={styles.row}>
      <Thumbnail node={node} />
      <View style={[styles.words, styles.ruled]}>
        <Text
          testID="result-name"
          variant={node.type === 'group' ? 'strong' : 'body'}
          numberOfLines={elsewhere ? 1 : 2}
        >
          <Marked text={name} query={query} />
        </Text>
        {elsewhere ? (
          <Text variant="detail" color="muted" numberOfLines={1}>
            <Marked text={excerpt(elsewhere, query)} query={query} />
          </Text>
        ) : null}
        <PathLine path={path} />
      </View>
    </Touchable>
  );
});
