import {useId, useState} from 'react';
import {
  Animated,
  StatusBar,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {
  AppText,
  BackButton,
  EventCover,
  ScrollContent,
  Wallpaper,
} from '../../components';
import {useTransitionValue} from '../../hooks/useTransitionValue';
import {colors, radii, sizes, spacing} from '../../theme';
import ShareEventButton from './ShareEventButton';

const BANNER_ASPECT_RATIO = 390 / 270;

/** Keeps the light status bar legible on a pale cover. */
function StatusBarScrim({height}) {
  const gradientId = useId();
  return (
    <View>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={colors.primaryDark}
              stopOpacity={0.35}
            />
            <Stop offset="1" stopColor={colors.primaryDark} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** A sheet that overlaps the event's cover. A title bar fades in once the cover scrolls away. */
export default function EventBannerLayout({event, onRefresh, children}) {
  const {top} = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const barOpacity = useTransitionValue(isCollapsed);
  const bannerHeight = width / BANNER_ASPECT_RATIO;
  const barHeight = top + sizes.touchTarget + 2 * spacing.sm;

  function handleScroll({nativeEvent}) {
    setIsCollapsed(
      nativeEvent.contentOffset.y > bannerHeight - radii.sheet - barHeight,
    );
  }

  return (
    <>
      <StatusBar barStyle="light-content" />
      <View style={[styles.bar, {height: barHeight, paddingTop: top}]}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.barBackground,
            {opacity: barOpacity},
          ]}>
          <Wallpaper />
        </Animated.View>
        <BackButton variant="surface" />
        {isCollapsed && (
          <AppText
            variant="heading"
            color="onPrimary"
            align="center"
            numberOfLines={1}
            style={styles.barTitle}>
            {event.title}
          </AppText>
        )}
        <ShareEventButton event={event} variant="surface" />
      </View>
      <ScrollContent
        onRefresh={onRefresh}
        onScroll={handleScroll}
        scrollEventThrottle={32}
        contentStyle={styles.content}>
        <EventCover event={event} height={bannerHeight}>
          <StatusBarScrim height={barHeight} />
        </EventCover>
        <View style={styles.sheet}>{children}</View>
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  barBackground: {backgroundColor: colors.primary, pointerEvents: 'none'},
  barTitle: {flex: 1},
  content: {gap: 0, padding: 0, paddingBottom: spacing.sm},
  sheet: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    paddingTop: spacing.lg + spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
