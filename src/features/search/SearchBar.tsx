import { useLingui } from '@lingui/react/macro';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputInstance } from 'react-native';
import { BackButton } from '@/ui/Header';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space, TARGET, UNSEEN, useTheme } from '@/ui/theme';

interface Props {
  query: string;
  autoFocus: boolean;
  onChange: (query: string) => void;
  onBack: () => void;
  onPhoto: () => void;
}

export function SearchBar({ query, autoFocus, onChange, onBack, onPhoto }: Props): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { colors } = useTheme();
  const input = useRef<TextInputInstance>(null);
  const [focused, setFocused] = useState(false);
  const clear = (): void => {
    onChange('');
    input.current?.focus();
  };
  return (
    <View style={styles.bar}>
      <Text role="heading" aria-level={1} style={UNSEEN}>{t`Search`}</Text>
      <BackButton onPress={onBack} />
      <View style={[styles.field, focused && styles.focused]}>
        <Icon glyph={Search} color="muted" size={18} />
        {/* The results are already there, so Enter only puts the keyboard away. An Enter that confirms a word does not. */}
        <TextInput
          ref={input}
          role="searchbox"
          aria-label={t`Search`}
          placeholder={t`Search`}
          placeholderTextColor={colors.muted}
          value={query}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
        {query !== '' && (
          <IconButton glyph={X} size={18} color="muted" label={t`Clear`} onPress={clear} style={styles.clear} />
        )}
      </View>
      <IconButton glyph={ScanSearch} size={24} label={t`Search by photo`} onPress={onPhoto} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, type }) => ({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 2, padding: 6 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 10,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    marginVertical: -2,
    paddingVertical: space.xs,
    paddingHorizontal: 0,
    fontSize: type.body.fontSize,
    color: colors.text,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { margin: -2, marginLeft: -space.sm },
}));
