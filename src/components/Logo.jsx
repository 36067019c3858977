import {StyleSheet, View} from 'react-native';
import LogoMark from '../assets/artwork/LogoMark';
import {spacing} from '../theme';
import AppText from './AppText';

export default function Logo({height = 26, style}) {
  return (
    <View
      accessible
      role="img"
      aria-label="Wellmet"
      style={[styles.logo, style]}>
      <LogoMark height={height} />
      <AppText
        variant="display"
        color="onPrimary"
        allowFontScaling={false}
        style={{fontSize: height * 0.9, lineHeight: height * 1.2}}>
        wellmet
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
