import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  CountBadge,
  GradientFill,
  Icon,
  PressableScale,
} from '../components';
import {useIsNarrowScreen} from '../hooks/useIsNarrowScreen';
import {colors, radii, shadows, sizes, spacing} from '../theme';

// Content fades into the page as it scrolls under the bar.
const FADE_STOPS = [
  {offset: 0, color: 'background', opacity: 0},
  {offset: 0.35, color: 'background'},
];

function TabButton({title, iconName, badgeCount, isSelected, onPress}) {
  const isNarrow = useIsNarrowScreen();
  const color = isSelected ? 'onPrimary' : 'primary';
  return (
    <PressableScale
      role="tab"
      label={badgeCount ? `${title}, ${badgeCount} new` : title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}>
      <View>
        <Icon
          name={isSelected ? iconName : `${iconName}-outline`}
          size={22}
          color={color}
        />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      {/* As in the system's tab bars, labels keep their size so that five fit. */}
      <AppText
        variant="chip"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={isNarrow && styles.narrowLabel}>
        {title}
      </AppText>
    </PressableScale>
  );
}

export default function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      onLayout={event => reportHeight(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        {paddingBottom: Math.max(insets.bottom, spacing.sm)},
      ]}>
      <GradientFill stops={FADE_STOPS} style={styles.fade} />
      <View role="tablist" aria-label="Main" style={styles.bar}>
        {state.routes.map((route, index) => {
          const {title, iconName, tabBarBadge} = descriptors[route.key].options;
          return (
            <TabButton
              key={route.key}
              title={title}
              iconName={iconName}
              badgeCount={tabBarBadge ?? 0}
              isSelected={index === state.index}
              onPress={() => selectTab(route)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: '3%',
    pointerEvents: 'box-none',
  },
  fade: {top: -spacing.lg},
  bar: {
    flexDirection: 'row',
    minHeight: sizes.tabBar,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: sizes.touchTarget,
    borderRadius: radii.round,
  },
  selectedTab: {
    minWidth: '22%',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.primary,
  },
  narrowLabel: {fontSize: 11},
  badge: {position: 'absolute', top: -5, left: 17},
});
