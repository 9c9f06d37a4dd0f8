import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getPath, popularTags, recentItems } from '@/data/queries';
import type { Store } from '@/data/store';
import { useStore } from '@/features/app/services';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { attempt } from '@/ui/feedback';
import { Subheading } from '@/ui/Subheading';
import { space } from '@/ui/theme';
import { TextRow, type TextRowHit } from './TextRow';
import { useJump } from './useJump';

interface Offers {
  tags: string[];
  recent: TextRowHit[];
}

const TAGS = 10;
const RECENT_ITEMS = 8;

async function findOffers(store: Store): Promise<Offers> {
  const [tags, items] = await Promise.all([popularTags(store, TAGS), recentItems(store, RECENT_ITEMS)]);
  const recent = items.map(async (node) => ({
    node,
    path: await getPath(store, node.parentId),
    field: 'name' as const,
  }));
  return { tags: tags.map(({ tag }) => tag), recent: await Promise.all(recent) };
}

/** What Search offers while nothing is typed. */
export function Suggestions({ onTag }: { onTag: (tag: string) => void }): ReactElement | null {
  const { t } = useLingui();
  const store = useStore();
  const jump = useJump();
  const [offers, setOffers] = useState<Offers>();
  useFocusEffect(useCallback(() => attempt(async () => setOffers(await findOffers(store))), [store]));

  if (!offers) return null;
  if (offers.recent.length === 0) {
    return (
      <EmptyState
        glyph={Search}
        title={t`Find what you saved`}
        message={t`Search names, descriptions, links and tags, or take a photo of the real thing.`}
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {offers.tags.length > 0 && <Subheading style={styles.heading} title={t`Tags`} />}
      <View style={styles.tags}>
        {offers.tags.map((tag) => (
          <Chip key={tag} label={tag} onPress={() => onTag(tag)} />
        ))}
      </View>
      <Subheading style={styles.heading} title={t`Recent`} />
      {offers.recent.map((hit) => (
        <TextRow key={hit.node.id} testID="recent" hit={hit} query="" onPress={jump} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingHorizontal: space.lg },
});
