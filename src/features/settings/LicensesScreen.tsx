import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { defer } from 'rxjs';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Row } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { makeStyles, space } from '@/ui/theme';
import { useLive } from '@/ui/useLive';
import { unwrap } from './unwrap';

const notices$ = defer(async () => (await import('./licenses.json')).default);

export function LicensesScreen(): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const notices = useLive(notices$);
  // Several stay open, since folding one above would pull the tapped row out of sight.
  const [open, setOpen] = useState<Record<string, boolean>>({});
  return (
    <Screen header={<Header title={t`Open-source licenses`} />}>
      <FlatList<{ name: string; license: string; text: string }>
        data={notices ?? []}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, license, text } }) => (
          <View style={styles.notice}>
            <Row
              label={name}
              detail={license}
              expanded={text ? !!open[name] : undefined}
              onPress={text ? () => setOpen({ ...open, [name]: !open[name] }) : undefined}
            />
            {open[name] && (
              <Text selectable variant="caption" color="muted" style={styles.text}>
                {unwrap(text)}
              </Text>
            )}
          </View>
        )}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.line },
  text: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
