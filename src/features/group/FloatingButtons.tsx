import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/ui/IconButton';
import { FLOATING_SHADOW, makeStyles, space } from '@/ui/theme';

const BANNER_HEIGHT = 50;

export function FloatingButtons({
  onAdd,
  onSearchByPhoto,
}: {
  onAdd: () => void;
  onSearchByPhoto: () => void;
}): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      <IconButton
        glyph={ScanSearch}
        size={24}
        label={t`Search by photo`}
        feedback="fade"
        onPress={onSearchByPhoto}
        style={styles.search}
      />
      <IconButton
        glyph={Plus}
        size={28}
        color="onAccent"
        label={t`Add`}
        feedback="fade"
        onPress={onAdd}
        style={styles.add}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  buttons: {
    position: 'absolute',
    right: space.lg,
    // Above the banner's place even without one, so that an ad arriving never slides under a finger.
    bottom: Math.max(BANNER_HEIGHT, 44 * textScale) + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  search: { width: 48, height: 48, backgroundColor: colors.accentSoft, boxShadow: FLOATING_SHADOW },
  add: { width: 56, height: 56, backgroundColor: colors.accent, boxShadow: FLOATING_SHADOW },
}));
