import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {colors} from '../theme';

/** Returns a `refreshControl` element that spins for a pull only, not for a background refetch. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.outlineStrong}
        colors={[colors.primary]}
      />
    )
  );
}
