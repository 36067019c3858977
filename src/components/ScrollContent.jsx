import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useBottomClearance} from '../hooks/useBottomClearance';
import {useScrollToFocusedInput} from '../hooks/useKeyboard';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {spacing} from '../theme';

/** `ref` must be an object ref. */
export default function ScrollContent({
  ref,
  onRefresh,
  contentStyle,
  ...scrollViewProps
}) {
  const defaultRef = useRef(null);
  const scrollViewRef = ref ?? defaultRef;
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const handleLayout = useScrollToFocusedInput(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, {paddingBottom}, contentStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
});
