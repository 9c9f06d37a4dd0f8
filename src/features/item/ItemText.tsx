import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TreeNode } from '@/core/records';
import { groupAddress } from '@/features/app/addresses';
import { useSettings, useStore } from '@/features/app/services';
import { openTagSearch } from '@/features/search/searches';
import { Chip } from '@/ui/Chip';
import { formatDate, formatPath } from '@/ui/format';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { space, TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useSingleVisit } from '@/ui/useSingleVisit';
import { FullText } from './FullText';
import { LinkCard, LinkedText } from './Links';

/** Past this a name is a sentence, and reads better in smaller type. */
const SHORT_NAME = 40;

export function ItemText({ item, path }: { item: TreeNode; path: TreeNode[] }): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const { rootId } = useSettings();
  const visit = useSingleVisit();
  const { id, parentId, name, description, link, tags, fullText } = item;
  const place = formatPath(path);
  const date = formatDate(item.createdAt);
  return (
    <>
      <View>
        <Text selectable role="heading" aria-level={1} variant={name.length > SHORT_NAME ? 'title' : 'display'}>
          {name}
        </Text>
        <Touchable
          feedback="fade"
          aria-label={t`Show in ${place}`}
          onPress={() => visit(() => router.push(groupAddress(parentId, rootId, id)))}
          style={styles.path}
        >
          <Icon glyph={Folder} size={16} />
          <Text variant="detail" color="accent" style={styles.place}>
            {place}
          </Text>
        </Touchable>
      </View>
      {description ? <LinkedText text={description} /> : null}
      {link ? <LinkCard link={link} /> : null}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Chip key={tag} glyph={Tag} label={tag} onPress={() => visit(() => openTagSearch(store, rootId, tag))} />
          ))}
        </View>
      )}
      {fullText ? <FullText text={fullText} /> : null}
      <Text variant="caption" color="muted">{t`Added on ${date}`}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  path: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: -space.sm,
    paddingVertical: space.sm,
  },
  place: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginVertical: -space.xs },
});
