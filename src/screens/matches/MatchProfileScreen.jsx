import {Image, StyleSheet} from 'react-native';
import {
  AppText,
  Button,
  Card,
  EventRow,
  FormScreen,
  PatternHeader,
  RowSkeleton,
  Skeleton,
  SkeletonGroup,
  TextCardSkeleton,
} from '../../components';
import {useIsChatClosed, useMatchQuery} from '../../hooks/useMatches';
import {colors, radii, spacing} from '../../theme';
import {formatLongDate} from '../../utils/dateTime';
import MatchOptionsButton from './MatchOptionsButton';
import MissingMatchScreen from './MissingMatchScreen';

function ProfileSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={320} radius={radii.sheet} />
      <TextCardSkeleton lineCount={2} />
      <RowSkeleton />
    </SkeletonGroup>
  );
}

function OpenChatButton({match, onPress}) {
  const isClosed = useIsChatClosed(match);
  return (
    <Button
      icon="chatbubble-outline"
      label={
        isClosed ? 'Read your chat' : `Message ${match.otherUser.firstName}`
      }
      onPress={onPress}
    />
  );
}

export default function MatchProfileScreen({route, navigation}) {
  const {matchId} = route.params;
  const query = useMatchQuery(matchId);
  const match = query.data;

  if (!match) {
    return (
      <MissingMatchScreen
        title="Profile"
        query={query}
        skeleton={<ProfileSkeleton />}
      />
    );
  }

  const {event} = match;
  const {firstName, bio, photoUrls} = match.otherUser;
  const [mainPhoto, ...otherPhotos] = photoUrls.map((uri, index) => (
    <Image
      key={uri}
      accessible
      role="img"
      aria-label={`${firstName}, photo ${index + 1} of ${photoUrls.length}`}
      source={{uri}}
      style={styles.photo}
    />
  ));

  return (
    <FormScreen
      header={
        <PatternHeader
          title={firstName}
          right={<MatchOptionsButton match={match} />}
        />
      }
      footer={
        <OpenChatButton
          match={match}
          onPress={() => navigation.popTo('Chat', {matchId})}
        />
      }>
      {mainPhoto}
      {bio ? (
        <Card style={styles.bio}>
          <AppText
            role="heading"
            variant="label"
            color="textSecondary">{`About ${firstName}`}</AppText>
          <AppText variant="heading">{bio}</AppText>
        </Card>
      ) : null}
      <Card isPadded={false}>
        <EventRow
          event={event}
          title={`You met at ${event.title}`}
          subtitle={[
            formatLongDate(event.startsAt, event.timeZone),
            `${event.venueName}, ${event.city}`,
          ]}
        />
      </Card>
      {otherPhotos}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.divider,
  },
  bio: {gap: spacing.xs},
});
