import {getErrorMessage} from '../utils/errorMessages';
import EmptyState from './EmptyState';

export default function FailureState({error, onRetry, style}) {
  return (
    <EmptyState
      icon="cloud-outline"
      badgeIcon="alert"
      badgeTone="error"
      title="That didn't load"
      message={getErrorMessage(error)}
      actionLabel="Try again"
      onAction={onRetry}
      style={style}
    />
  );
}
