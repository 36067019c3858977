import {Button} from '../../components';

export default function NextPageButton({query, label}) {
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      label={
        query.isFetchNextPageError ? "Couldn't load more. Try again" : label
      }
      variant="text"
      size="small"
      onPress={() => query.fetchNextPage()}
    />
  );
}
