import {StyleSheet} from 'react-native';
import {AppText, Card, Section} from '../../components';
import {spacing} from '../../theme';
import PhotoGrid from './PhotoGrid';

/** What a member shows to other people: their photos and their bio. */
export default function ProfileSection({member}) {
  if (!member.firstName) {
    return null;
  }
  return (
    <Section title={`${member.firstName}'s profile`}>
      <Card>
        <PhotoGrid photos={member.photos}>
          <AppText
            color={member.bio ? 'text' : 'textSecondary'}
            selectable
            style={styles.bio}>
            {member.bio || 'No bio'}
          </AppText>
        </PhotoGrid>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  bio: {paddingLeft: spacing.xs},
});
