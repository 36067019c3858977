import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Card,
  IconDisc,
  NoticeCard,
  PatternHeader,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
} from '../../components';
import {spacing} from '../../theme';
import BulletList from './BulletList';
import {SAFETY_ADVICE} from './safetyAdvice';
import SupportRow from './SupportRow';

export default function SafetyAdviceScreen() {
  return (
    <Screen header={<PatternHeader title="Staying safe" />}>
      <ScrollContent>
        <NoticeCard
          icon="call"
          tone="error"
          title="In danger? Call 999"
          message="To report a crime that isn't an emergency, call the police on 101."
        />
        {SAFETY_ADVICE.map(({title, icon, tips}) => (
          <Card key={title} style={styles.card}>
            <View style={styles.titleRow}>
              <IconDisc icon={icon} />
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
            </View>
            <BulletList items={tips} />
          </Card>
        ))}
        <Section title="Still worried?">
          <RowGroup>
            <SupportRow />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
