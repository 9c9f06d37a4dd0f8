import { useLingui } from '@lingui/react/macro';
import House from 'lucide-react-native/icons/house';
import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewInstance, type ViewInstance } from 'react-native';
import type { TreeNode } from '@/core/records';
import { useSettings } from '@/features/app/services';
import { PATH_SEPARATOR } from '@/ui/format';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space, TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface Props {
  path: TreeNode[];
  onOpen: (groupId: string) => void;
  /** The segment that a dragged row is over. */
  targetId?: string;
  /** Hands out each segment's view, for hit-testing. */
  onSegment?: (groupId: string, view: ViewInstance | null) => void;
}

export function Breadcrumb({ path, onOpen, targetId, onSegment }: Props): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { rootId } = useSettings();
  const scroller = useRef<ScrollViewInstance>(null);
  return (
    <View role="navigation" aria-label={t`Breadcrumb`} style={styles.bar}>
      <IconButton
        ref={(view) => onSegment?.(rootId, view)}
        glyph={House}
        size={20}
        label={t`Home`}
        color={targetId === rootId ? 'onAccent' : 'accent'}
        onPress={() => onOpen(rootId)}
        style={targetId === rootId && styles.target}
      />
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.trail}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        {path.length === 0 && (
          <Text aria-hidden variant="detail" color="muted">
            {t`Home`}
          </Text>
        )}
        {path.map(({ id, name }, index) => {
          const current = index === path.length - 1;
          return (
            <Fragment key={id}>
              {index > 0 && (
                <Text aria-hidden color="muted">
                  {PATH_SEPARATOR}
                </Text>
              )}
              <Touchable
                ref={(view) => onSegment?.(id, view)}
                onPress={() => onOpen(id)}
                style={[styles.segment, targetId === id && styles.target]}
              >
                <Text
                  variant="detail"
                  numberOfLines={1}
                  color={targetId === id ? 'onAccent' : current ? 'muted' : 'accent'}
                >
                  {name}
                </Text>
              </Touchable>
            </Fragment>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: 6 },
  trail: { alignItems: 'center', paddingRight: space.sm },
  segment: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: 150 * textScale,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    outlineOffset: -2,
  },
  target: { backgroundColor: colors.accent },
}));
