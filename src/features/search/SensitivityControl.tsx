import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Sensitivity } from '@/core/records';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space, TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { SENSITIVITY_LEVELS } from './sensitivityLevels';

interface Props {
  value: Sensitivity;
  onChange: (value: Sensitivity) => void;
}

export function SensitivityControl({ value, onChange }: Props): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t`Match sensitivity`} style={styles.track}>
      {SENSITIVITY_LEVELS.map(({ level, label }) => (
        <Touchable
          key={level}
          role="radio"
          aria-checked={level === value}
          feedback="fade"
          onPress={() => onChange(level)}
          style={[styles.segment, level === value && styles.chosen]}
        >
          <Text variant="label" color={level === value ? 'accent' : 'muted'}>
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.lg, backgroundColor: colors.fill },
  segment: {
    flexGrow: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
