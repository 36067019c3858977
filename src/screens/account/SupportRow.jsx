import {Linking} from 'react-native';
import {ListRow} from '../../components';
import {useOperator} from '../../hooks/useLegal';
import {getErrorMessage} from '../../utils/errorMessages';
import {showErrorToast, showInfoToast} from '../../utils/toast';

export default function SupportRow() {
  const query = useOperator();

  async function composeEmail() {
    const {data: operator, error} = query.data ? query : await query.refetch();
    if (!operator) {
      showErrorToast(getErrorMessage(error));
      return;
    }
    try {
      await Linking.openURL(`mailto:${operator.supportEmail}`);
    } catch {
      // The phone has no mail app.
      showInfoToast(`Write to us at ${operator.supportEmail}`);
    }
  }

  return (
    <ListRow
      title="Contact support"
      subtitle={query.data?.supportEmail}
      icon="mail-outline"
      onPress={composeEmail}
    />
  );
}
