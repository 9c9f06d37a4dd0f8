import { useLingui } from '@lingui/react/macro';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { pickGroup } from '@/features/nodes/picker/pickGroup';
import { shortPath } from '@/features/nodes/shortPath';
import { useGroup } from '@/features/nodes/useGroup';
import { attempt } from '@/ui/feedback';
import { Row, Section } from '@/ui/Section';

interface Props {
  groupId: string;
  onChange: (groupId: string) => void;
}

export function Destination({ groupId, onChange }: Props): ReactElement {
  const { t } = useLingui();
  const placed = useGroup(groupId);
  const pick = async (): Promise<void> => {
    Keyboard.dismiss();
    const picked = await pickGroup({ title: t`Choose a group`, action: t`Choose`, startAt: groupId });
    if (picked) onChange(picked);
  };
  return (
    <Section>
      <Row
        leads
        glyph={Folder}
        label={t`Group`}
        detail={placed ? shortPath(placed.path) : ' '}
        onPress={() => attempt(pick)}
      />
    </Section>
  );
}
