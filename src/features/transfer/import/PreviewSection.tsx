import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ImportedNode, pathOf } from '@/core/import/model';
import { PATH_SEPARATOR } from '@/ui/format';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { ListSection } from './ListSection';

export function PreviewSection({ nodes }: { nodes: ImportedNode[] }): ReactElement {
  const { t } = useLingui();
  const items = useMemo(() => nodes.filter(({ type }) => type === 'item'), [nodes]);
  return <ListSection title={t`Preview`} entries={items.length > 0 ? items : nodes} row={previewRow} />;
}

function previewRow({ origin, parent, name, description, link, tags }: ImportedNode): ReactElement {
  const path = pathOf(parent).join(` ${PATH_SEPARATOR} `);
  const lines = [description.replace(/\n+/g, ' · '), link, tags.map((tag) => `#${tag}`).join(' ')].filter(Boolean);
  return (
    <View key={origin} accessible testID="import-row" style={styles.row}>
      {path ? (
        <Text variant="caption" color="accent" numberOfLines={1}>
          {path}
        </Text>
      ) : null}
      <Text numberOfLines={2}>{name}</Text>
      {lines.map((line, at) => (
        <Text key={at} variant="caption" color="muted" numberOfLines={1}>
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 1, paddingHorizontal: space.lg, paddingVertical: 10 } });
