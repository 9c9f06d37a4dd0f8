import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Subheading } from './Subheading';
import { Text } from './Text';
import { ICON_SIZE, makeStyles, radius, space } from './theme';
import { Touchable } from './Touchable';

interface SectionProps {
  title?: string;
  note?: string;
  /** Set when the rows are one choice, each with `checked`. */
  choice?: boolean;
  children: ReactNode;
}

export function Section({ title, note, choice, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? <Subheading title={title} style={styles.aside} /> : null}
      <View role={choice ? 'radiogroup' : undefined} aria-label={choice ? title : undefined} style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <View key={(row as ReactElement).key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
      {note ? (
        <Text variant="caption" color="muted" style={styles.aside}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface RowProps {
  label: string;
  /** A second line. */
  detail?: string;
  /** Shown at the end. */
  value?: string;
  glyph?: Glyph;
  onPress?: () => void;
  /** Makes the row a radio button. */
  checked?: boolean;
  /** Shows that the row leads to another screen. */
  leads?: boolean;
  /** For a row that unfolds something under it. */
  expanded?: boolean;
  danger?: boolean;
}

export function Row({
  label,
  detail,
  value,
  glyph,
  onPress,
  checked,
  leads,
  expanded,
  danger,
}: RowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {glyph && <Icon glyph={glyph} color={danger ? 'danger' : 'accent'} />}
      <View style={styles.words}>
        <Text color={danger ? 'danger' : 'text'}>{label}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {checked !== undefined && <View style={styles.mark}>{checked && <Icon glyph={Check} />}</View>}
      {leads && <Icon glyph={ChevronRight} color="muted" size={18} />}
      {expanded !== undefined && <Icon glyph={expanded ? ChevronUp : ChevronDown} color="muted" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const role = checked === undefined ? 'button' : 'radio';
  return (
    <Touchable role={role} aria-checked={checked} onPress={onPress} aria-expanded={expanded} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  section: { gap: space.sm },
  aside: { paddingHorizontal: space.xs },
  rows: { borderRadius: radius.md, backgroundColor: colors.fill, overflow: 'hidden' },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  words: { flex: 1, gap: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  mark: { width: ICON_SIZE },
}));
