import {StyleSheet} from 'react-native';
import {Button, ListSkeleton} from '../../components';
import {getErrorMessage} from '../../utils/errorMessages';
import {getListItems} from '../../utils/pagination';
import SectionMessage from './SectionMessage';

/** QueryState for a paged section inside a scrolling screen. Calls `children(items)`. */
export default function SectionQueryState({
  query,
  emptyIcon,
  emptyMessage,
  children,
}) {
  const items = getListItems(query.data);
  if (items.length > 0) {
    return children(items);
  }
  if (query.data) {
    return <SectionMessage icon={emptyIcon} message={emptyMessage} />;
  }
  if (query.isError) {
    return (
      <>
        <SectionMessage
          icon="cloud-offline-outline"
          message={getErrorMessage(query.error)}
        />
        <Button
          label="Try again"
          variant="secondary"
          size="small"
          onPress={() => query.refetch()}
        />
      </>
    );
  }
  return <ListSkeleton rowCount={2} hasAvatar style={styles.skeleton} />;
}

const styles = StyleSheet.create({
  skeleton: {padding: 0},
});
