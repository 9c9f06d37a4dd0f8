import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Platform } from 'react-native';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useTheme } from '@/ui/theme';
import { ResultCount } from './ResultCount';
import { resultHeight, useScreenful } from './rowStyles';
import { TextRow, type TextRowHit } from './TextRow';
import { useJump } from './useJump';
import type { TextResults } from './useTextResults';

interface Props {
  results: TextResults;
  onMore: () => void;
  /** Given while the search is limited to one group. */
  onSearchEverywhere?: () => void;
}

/** Rows are known by their place, so that a keystroke refills them instead of building new ones. */
const placeOf = (_: TextRowHit, index: number): string => String(index);

export function TextResultList({ results, onMore, onSearchEverywhere }: Props): ReactElement {
  const { t } = useLingui();
  const jump = useJump();
  const height = resultHeight(useTheme().textScale);
  const screenful = useScreenful();
  const list = useRef<FlatList<TextRowHit>>(null);
  const { question, query, hits, done } = results;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);

  if (hits.length === 0) {
    return (
      <EmptyState glyph={SearchX} title={t`No matches`} message={t`Try fewer or shorter words, or search by photo.`}>
        {onSearchEverywhere && <Button label={t`Search everywhere`} onPress={onSearchEverywhere} />}
      </EmptyState>
    );
  }
  return (
    <FlatList
      ref={list}
      data={hits}
      keyExtractor={placeOf}
      renderItem={({ item }) => <TextRow testID="result" hit={item} query={query} onPress={jump} />}
      getItemLayout={(_, index) => ({ length: height, offset: height * index, index })}
      ListFooterComponent={<ResultCount count={done ? hits.length : null} />}
      initialNumToRender={screenful}
      windowSize={5}
      onEndReached={onMore}
      // Typing loads one screenful. Only a list that is being scrolled reads ahead.
      onEndReachedThreshold={hits.length > screenful ? 2 : 0.1}
      keyboardShouldPersistTaps="handled"
      // In a browser any scroll would count as a drag, and take the focus from the field.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
    />
  );
}
