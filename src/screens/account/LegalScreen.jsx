import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Card,
  PatternHeader,
  QueryState,
  Screen,
  ScrollContent,
  SegmentedPills,
  Skeleton,
  SkeletonGroup,
  TextCardSkeleton,
} from '../../components';
import {useLegalDocument} from '../../hooks/useLegal';
import {spacing} from '../../theme';
import {formatFullDate} from '../../utils/dateTime';
import BulletList from './BulletList';

const DOCUMENT_OPTIONS = [
  {value: 'terms', label: 'Terms'},
  {value: 'privacy', label: 'Privacy notice'},
];
const SKELETON_SECTION_COUNT = 4;

function DocumentSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="55%" height={24} />
      <Skeleton width="35%" />
      {Array.from({length: SKELETON_SECTION_COUNT}, (_, index) => (
        <TextCardSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

function DocumentContent({title, summary, updatedOn, sections}) {
  return (
    <ScrollContent>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Updated {formatFullDate(updatedOn)}
        </AppText>
        <AppText>{summary}</AppText>
      </View>
      {sections.map(({heading, paragraphs, items}) => (
        <Card key={heading} style={styles.section}>
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </AppText>
          ))}
          <BulletList items={items} />
        </Card>
      ))}
    </ScrollContent>
  );
}

export default function LegalScreen({route, navigation}) {
  const {documentId} = route.params;
  const query = useLegalDocument(documentId);

  return (
    <Screen header={<PatternHeader title="Terms and privacy" />}>
      <SegmentedPills
        label="Document"
        options={DOCUMENT_OPTIONS}
        value={documentId}
        onChange={value => navigation.setParams({documentId: value})}
        style={styles.pills}
      />
      <QueryState query={query} skeleton={<DocumentSkeleton />}>
        {content => <DocumentContent key={documentId} {...content} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pills: {margin: spacing.lg, marginBottom: spacing.xs},
  introduction: {gap: spacing.sm, marginBottom: spacing.xs},
  section: {gap: spacing.sm},
});
