import {StyleSheet, View} from 'react-native';
import {MAX_IMAGE_MEGABYTES} from '../../../../../domain/fields.js';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Text from '../../../components/common/Text';
import {SPACE} from '../../../constants/theme';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useAvatarChange} from '../../../hooks/useProfileForm';

const HINT = `Up to ${MAX_IMAGE_MEGABYTES} MB. Location data is removed.`;

/** The member's photo, with the buttons that change it. */
const AvatarPicker = ({me}) => {
  const {pick, remove, problem, isSaving} = useAvatarChange();
  useAnnouncement(problem);
  return (
    <Card style={styles.card}>
      <Avatar member={me} size={88} />
      <View style={styles.buttons}>
        <Button
          small
          variant="outline"
          icon="camera-outline"
          title={me.avatarUrl ? 'Change photo' : 'Choose photo'}
          busy={isSaving}
          onPress={pick}
        />
        {me.avatarUrl && (
          <Button
            small
            variant="plain"
            title="Remove photo"
            disabled={isSaving}
            onPress={remove}
          />
        )}
      </View>
      <Text
        center
        role={problem ? 'alert' : undefined}
        variant="caption"
        color={problem ? 'danger' : 'inkMuted'}>
        {problem ?? HINT}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.lg},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.xs,
    marginTop: SPACE.xs,
  },
});

export default AvatarPicker;
