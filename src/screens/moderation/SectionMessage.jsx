import {StyleSheet} from 'react-native';
import {AppText, Card, IconDisc} from '../../components';
import {spacing} from '../../theme';

/** The empty or failure state of one section of a screen. */
export default function SectionMessage({icon, message}) {
  return (
    <Card style={styles.card}>
      <IconDisc icon={icon} />
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  message: {flex: 1},
});
