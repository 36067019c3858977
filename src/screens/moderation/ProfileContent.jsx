import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components';
import {spacing} from '../../theme';
import PhotoGrid from './PhotoGrid';

/** What a member shows to other people: their photos and their bio. */
export default function ProfileContent({member}) {
  return (
    <View style={styles.content}>
      {member.photos.length > 0 && <PhotoGrid photos={member.photos} />}
      <AppText color={member.bio ? 'text' : 'textSecondary'} selectable>
        {member.bio || 'No bio'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg},
});
