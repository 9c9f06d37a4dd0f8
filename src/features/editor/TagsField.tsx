import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { defer } from 'rxjs';
import { foldPhrase } from '@/core/text/fold';
import { cleanTags } from '@/core/text/itemText';
import { popularTags } from '@/data/queries';
import { useStore } from '@/features/app/services';
import { Chip } from '@/ui/Chip';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme';
import { useLive } from '@/ui/useLive';

interface Props extends Omit<ComponentProps<typeof TextField>, 'label'> {
  tags: string[];
  onChangeTags: (tags: string[]) => void;
}

const SEPARATOR = /[,，、]/;
const KNOWN_TAGS = 200;
const SUGGESTIONS = 8;

export function TagsField({ tags, onChangeTags, ...field }: Props): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const [text, setText] = useState(tags.join(', '));
  const known = useLive(useMemo(() => defer(() => popularTags(store, KNOWN_TAGS)), [store])) ?? [];

  const change = (typed: string): void => {
    setText(typed);
    onChangeTags(cleanTags(typed.split(SEPARATOR)));
  };

  // The words after the last comma are completed, unless they already are a tag of the collection.
  const pieces = text.split(SEPARATOR);
  const last = foldPhrase(pieces.at(-1) ?? '');
  const folded = useMemo(() => known.map(({ tag }) => ({ tag, key: foldPhrase(tag) })), [known]);
  const used = new Set(tags.map(foldPhrase));
  const completions =
    used.has(last) && folded.some(({ key }) => key === last)
      ? []
      : folded.filter(({ key }) => last && key.startsWith(last));
  const offered = (completions.length > 0 ? completions : folded).filter(({ key }) => !used.has(key));
  const add = (tag: string): void =>
    change(`${cleanTags([...(completions.length > 0 ? pieces.slice(0, -1) : pieces), tag]).join(', ')}, `);

  return (
    <View>
      <TextField
        {...field}
        label={t`Tags`}
        placeholder={t`Separate tags with commas`}
        value={text}
        autoCapitalize="none"
        onChangeText={change}
      />
      {offered.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.offers}
        >
          {offered.slice(0, SUGGESTIONS).map(({ tag }) => (
            <Chip key={tag} glyph={Plus} label={tag} aria-label={t`Add the tag ${tag}`} onPress={() => add(tag)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ offers: { gap: space.sm, paddingTop: space.xs } });
