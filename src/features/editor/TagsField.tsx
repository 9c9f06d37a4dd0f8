import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { defer } from 'rxjs';
import { popularTags } from '@/data/queries';
import type { Store } from '@/data/store';
import { useStore } from '@/features/app/services';
import { joinTags, offerTags, splitTags } from '@/features/nodes/tags';
import { Chip } from '@/ui/Chip';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme';
import { useLive } from '@/ui/useLive';

interface Props extends Omit<ComponentProps<typeof TextField>, 'label'> {
  tags: string[];
  onChangeTags: (tags: string[]) => void;
}

const KNOWN_TAGS = 100;
const SUGGESTIONS = 8;

async function knownTags(store: Store): Promise<string[]> {
  return (await popularTags(store, KNOWN_TAGS)).map(({ tag }) => tag);
}

export function TagsField({ tags, onChangeTags, ...field }: Props): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const [text, setText] = useState(joinTags(tags));
  const known = useLive(useMemo(() => defer(() => knownTags(store)), [store]));
  const offers = offerTags(text, known ?? []).slice(0, SUGGESTIONS);

  const change = (typed: string): void => {
    setText(typed);
    onChangeTags(splitTags(typed));
  };

  return (
    <View>
      <TextField
        {...field}
        label={t`Tags`}
        note={t`Separate tags with commas`}
        value={text}
        autoCapitalize="none"
        onChangeText={change}
      />
      {offers.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.offers}
        >
          {offers.map(({ tag, completed }) => (
            <Chip
              key={tag}
              glyph={Plus}
              label={tag}
              aria-label={t`Add the tag ${tag}`}
              onPress={() => change(completed)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ offers: { gap: space.sm, paddingTop: space.xs } });
