import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Avatar, IconDisc} from '../../components';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {
  interpolateProgress,
  useTransitionValue,
} from '../../hooks/useTransitionValue';
import {durations, spacing} from '../../theme';

/** `direction` is -1 for the left portrait and 1 for the right one. */
function Portrait({user, direction, progress}) {
  const transform = [
    {translateX: interpolateProgress(progress, direction * 56, direction * -2)},
    {
      rotate: interpolateProgress(
        progress,
        `${direction * 26}deg`,
        `${direction * 7}deg`,
      ),
    },
  ];
  return (
    <Animated.View style={{opacity: progress, transform}}>
      <Avatar
        uri={user.thumbnailUrl}
        name={user.firstName}
        size={92}
        isSquare
        hasRing
      />
    </Animated.View>
  );
}

/** The two users' photos, which move together when the screen first has focus. */
export default function PortraitPair({otherUser}) {
  const currentUser = useCurrentUser();
  const isFocused = useIsFocused();
  const [isRevealed, setIsRevealed] = useState(isFocused);
  if (isFocused && !isRevealed) {
    setIsRevealed(true);
  }
  const progress = useTransitionValue(isRevealed, {
    duration: 2 * durations.long,
    isAnimatedOnMount: true,
  });
  const heartScale = progress.interpolate({
    inputRange: [0, 0.8, 0.97, 1],
    outputRange: [0, 0, 1.25, 1],
  });

  return (
    <View style={styles.pair}>
      <Portrait user={currentUser} direction={-1} progress={progress} />
      <Portrait user={otherUser} direction={1} progress={progress} />
      <Animated.View style={[styles.heart, {transform: [{scale: heartScale}]}]}>
        <IconDisc icon="heart" tone="match" size={34} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  heart: {position: 'absolute', bottom: -spacing.sm},
});
