import {Animated, StyleSheet, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {interpolateProgress} from '../../hooks/useTransitionValue';
import {colors, radii, spacing} from '../../theme';
import AppText from '../AppText';
import Footer from '../Footer';
import IconButton from '../IconButton';
import ScrollContent from '../ScrollContent';
import Overlay from './Overlay';

/**
 * A Portal drops React context and renders one pass late. Keep a Formik form or a text
 * input's state in a component inside `children`.
 */
export default function BottomSheet({
  isVisible,
  onClose,
  title,
  footer,
  children,
}) {
  const {top} = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  return (
    <Overlay isVisible={isVisible} onClose={onClose} style={styles.overlay}>
      {progress => (
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            {
              marginTop: top + spacing.lg,
              transform: [
                {translateY: interpolateProgress(progress, height, 0)},
              ],
            },
          ]}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label="Close"
              variant="surface"
              onPress={() => onClose()}
            />
          </View>
          <ScrollContent
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentStyle={[
              styles.content,
              footer && styles.contentAboveFooter,
            ]}>
            {children}
          </ScrollContent>
          {footer && <Footer>{footer}</Footer>}
        </Animated.View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: {justifyContent: 'flex-end', overflow: 'hidden'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: {flex: 1},
  scrollView: {flexGrow: 0},
  content: {paddingTop: spacing.xs},
  contentAboveFooter: {paddingBottom: spacing.lg},
});
