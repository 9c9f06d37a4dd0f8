import { useLingui } from '@lingui/react/macro';
import Crop from 'lucide-react-native/icons/crop';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSettings } from '@/features/app/services';
import { useGroup } from '@/features/nodes/useGroup';
import { Chip } from '@/ui/Chip';
import { ask } from '@/ui/dialogs';
import { attempt } from '@/ui/feedback';
import { fitPhoto } from '@/ui/fitPhoto';
import { makeStyles, radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { BoxedPhoto } from './BoxedPhoto';
import { RegionSheet } from './RegionSheet';
import type { PhotoQuery } from './searches';

interface Props {
  query: PhotoQuery;
  onChange: (patch: Partial<PhotoQuery>) => void;
}

const ROOM = { width: 104, height: 88 };

/** The searched photo, and what narrows the search. */
export function QueryPanel({ query, onChange }: Props): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { rootId } = useSettings();
  const { photo, region, withinGroupId } = query;
  const groupName = useGroup(withinGroupId ?? rootId)?.group.name ?? '';

  const pickPart = (): void =>
    attempt(async () => {
      if (!photo) return;
      const part = await ask<PhotoQuery['region'] | null>((answer) => (
        <RegionSheet photo={photo} initial={region} onAnswer={answer} />
      ));
      if (part) onChange({ region: part });
    });

  return (
    <View style={styles.panel}>
      {photo ? (
        <Touchable feedback="fade" aria-label={t`The searched photo`} onPress={pickPart} style={styles.photo}>
          <BoxedPhoto file={photo.thumbFile} region={region} {...fitPhoto(photo, ROOM)} />
        </Touchable>
      ) : (
        <View style={styles.placeholder} />
      )}
      <View style={styles.chips}>
        <Chip
          glyph={Crop}
          label={region ? t`Change the part` : t`Search a part`}
          disabled={!photo}
          onPress={pickPart}
        />
        {region && <Chip glyph={X} label={t`Whole photo`} onPress={() => onChange({ region: undefined })} />}
        {withinGroupId && (
          <Chip
            selected
            glyph={X}
            label={t`Only in ${groupName}`}
            disabled={!photo}
            onPress={() => onChange({ withinGroupId: undefined })}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  panel: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  photo: { height: ROOM.height, minWidth: 44, alignItems: 'center', justifyContent: 'center' },
  placeholder: { width: ROOM.height, height: ROOM.height, borderRadius: radius.sm, backgroundColor: colors.fill },
  chips: {
    flexGrow: 1,
    flexBasis: 150 * textScale,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
  },
}));
