import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { RunDetail } from '../../api/generated';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { UserRow } from '../users/UserRow';

interface RunAboutProps {
  run: RunDetail;
}

/** The description, the organiser and the host. */
export function RunAbout({
  run: { description, organiser, group },
}: RunAboutProps) {
  const navigation = useNavigation();
  if (!description && !organiser && !group) {
    return null;
  }
  return (
    <View style={layout.stack}>
      <SectionHeader title="About this run" />
      {description ? <AppText selectable>{description}</AppText> : null}
      <View>
        {organiser && <UserRow user={organiser} detail="Organiser" />}
        {group && (
          <ListRow
            icon="account-group-outline"
            title={group.name}
            subtitle="Hosts this run"
            onPress={() => navigation.navigate('Group', { groupId: group.id })}
          />
        )}
      </View>
    </View>
  );
}
