import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from './theme';

/** Buttons of equal width side by side, which stack when large text leaves no room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, flexBasis: 120 * textScale },
}));
