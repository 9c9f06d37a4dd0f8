import { useLingui } from '@lingui/react/macro';
import Link from 'lucide-react-native/icons/link';
import Tag from 'lucide-react-native/icons/tag';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type TextInputInstance,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@/core/limits';
import type { ItemDraft, ItemText } from '@/core/records';
import { cleanItemText, itemTextProblems } from '@/core/text/itemText';
import { visibleLength } from '@/core/text/length';
import { Chip } from '@/ui/Chip';
import { say } from '@/ui/feedback';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme';
import { SavedLinkNotice } from './SavedLinkNotice';
import { TagsField } from './TagsField';

export interface TextFieldsHandle {
  /** Says whether the text can be saved. If not, it moves to the first field that is wrong. */
  check(): boolean;
}

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onFocus' | 'onBlur'> {
  draft: ItemDraft;
  onChange: (patch: Partial<ItemText>) => void;
  ref: Ref<TextFieldsHandle>;
}

const FIELDS = ['name', 'description', 'link', 'tags'] as const;
type Field = (typeof FIELDS)[number];

/** A count appears only as the limit comes near. */
function countOf(text: string, limit: number): string | undefined {
  const length = visibleLength(text);
  return length >= limit * 0.75 ? `${length} / ${limit}` : undefined;
}

export function TextFields({ draft, onChange, autoFocus, onFocus, onBlur, ref }: Props): ReactElement {
  const { t } = useLingui();
  const nameInput = useRef<TextInputInstance>(null);
  const descriptionInput = useRef<TextInputInstance>(null);
  const linkInput = useRef<TextInputInstance>(null);
  const tagsInput = useRef<TextInputInstance>(null);
  const [checked, setChecked] = useState(false);
  const [link, setLink] = useState<'hidden' | 'present' | 'asked'>(draft.link ? 'present' : 'hidden');
  const [tags, setTags] = useState<typeof link>(draft.tags.length > 0 ? 'present' : 'hidden');
  const text = cleanItemText(draft);
  const problems = itemTextProblems(text);

  useImperativeHandle(ref, () => ({
    check() {
      const wrong = FIELDS.find((field) => problems[field]);
      if (!wrong) return true;
      setChecked(true);
      const inputs = { name: nameInput, description: descriptionInput, link: linkInput, tags: tagsInput };
      inputs[wrong].current?.focus();
      AccessibilityInfo.announceForAccessibility(say(problems[wrong]!));
      return false;
    },
  }));

  const shared = (field: Field) => {
    // An empty name is no mistake until Save is pressed.
    const problem = field === 'name' && !text.name && !checked ? undefined : problems[field];
    return { error: problem && say(problem), onFocus, onBlur };
  };

  return (
    <>
      <TextField
        ref={nameInput}
        {...shared('name')}
        label={t`Name`}
        hint={countOf(text.name, MAX_NAME_LENGTH)}
        value={draft.name}
        autoFocus={autoFocus}
        enterKeyHint="next"
        blurOnSubmit={false}
        onChangeText={(name) => onChange({ name })}
        onSubmitEditing={() => descriptionInput.current?.focus()}
      />
      <TextField
        ref={descriptionInput}
        {...shared('description')}
        multiline
        label={t`Description`}
        hint={countOf(text.description, MAX_DESCRIPTION_LENGTH)}
        value={draft.description}
        onChangeText={(description) => onChange({ description })}
        style={styles.description}
      />
      {link !== 'hidden' && (
        <View style={styles.link}>
          <TextField
            ref={linkInput}
            {...shared('link')}
            label={t`Link`}
            value={draft.link}
            autoFocus={link === 'asked'}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={(typed) => onChange({ link: typed })}
          />
          <SavedLinkNotice link={text.link} itemId={draft.id} />
        </View>
      )}
      {tags !== 'hidden' && (
        <TagsField
          ref={tagsInput}
          {...shared('tags')}
          tags={draft.tags}
          autoFocus={tags === 'asked'}
          onChangeTags={(typed) => onChange({ tags: typed })}
        />
      )}
      {(link === 'hidden' || tags === 'hidden') && (
        <View style={styles.more}>
          {link === 'hidden' && <Chip glyph={Link} label={t`Add link`} onPress={() => setLink('asked')} />}
          {tags === 'hidden' && <Chip glyph={Tag} label={t`Add tags`} onPress={() => setTags('asked')} />}
        </View>
      )}
    </>
  );
}

/** Phones do this by themselves, and ignore the style. */
const GROWS_WITH_TEXT = { fieldSizing: 'content' } as TextStyle;

const styles = StyleSheet.create({
  // It scrolls inside past this height, so that the caret stays above a small phone's keyboard.
  description: { maxHeight: 180, ...GROWS_WITH_TEXT },
  link: { gap: space.sm },
  more: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginVertical: -space.xs },
});
