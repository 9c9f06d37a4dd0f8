import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

interface Props extends TextInputProps {
  label: string;
  error?: string;
  /** Shown beside the label, such as a count of characters. */
  hint?: string;
  /** Shown under the field while there is no error. Unlike a placeholder, it wraps. */
  note?: string;
  ref?: Ref<TextInputInstance>;
}

export function TextField({ label, error, hint, note, style, onFocus, onBlur, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="label" color="muted">
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color={error ? 'danger' : 'muted'}>
            {hint}
          </Text>
        ) : null}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        autoComplete="off"
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          focused && styles.focused,
          !!error && styles.wrong,
          style,
        ]}
      />
      {error ? (
        <Text role="alert" variant="detail" color="danger" style={styles.below}>
          {error}
        </Text>
      ) : note ? (
        <Text variant="caption" color="muted" style={styles.below}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, type }) => ({
  field: { gap: 6 },
  labels: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
  input: {
    fontSize: type.body.fontSize,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
    color: colors.text,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 108, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  wrong: { borderColor: colors.danger },
  below: { paddingHorizontal: space.xs },
}));
