import {StyleSheet} from 'react-native';
import {ErrorText, OfflineBanner} from '../../components';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useMutationErrorMessage} from '../../hooks/useMutationErrorMessage';

/** Shows the offline banner, or else `error`, or else `children`. */
export default function SignInStatus({error, children}) {
  const isOffline = useIsOffline();
  const errorMessage = useMutationErrorMessage(error);

  if (isOffline) {
    return <OfflineBanner style={styles.banner} />;
  }
  return errorMessage ? <ErrorText message={errorMessage} /> : children;
}

const styles = StyleSheet.create({
  banner: {marginTop: 0, marginHorizontal: 0},
});
