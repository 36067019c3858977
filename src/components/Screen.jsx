import {KeyboardAvoidingView, StatusBar, StyleSheet, View} from 'react-native';
import {colors} from '../theme';
import Footer from './Footer';
import Wallpaper from './Wallpaper';

export default function Screen({
  header,
  footer,
  variant = 'light',
  style,
  children,
}) {
  const isNavy = variant === 'navy';
  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, isNavy && styles.navy, style]}>
      {isNavy && <StatusBar barStyle="light-content" />}
      {isNavy && <Wallpaper />}
      {header}
      <View style={styles.body}>{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  navy: {backgroundColor: colors.primary},
  body: {flex: 1},
});
