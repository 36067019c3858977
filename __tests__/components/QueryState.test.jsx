import {screen} from '@testing-library/react-native';
import {AppText, QueryState} from '../../src/components';
import {ApiError, createOfflineError} from '../../src/services/ApiError';
import {renderScreen} from '../support';

function renderQuery(query) {
  return renderScreen(
    <QueryState query={query}>{text => <AppText>{text}</AppText>}</QueryState>,
  );
}

test('keeps the content when a refetch fails', async () => {
  await renderQuery({
    data: 'Saved content',
    isError: true,
    error: new ApiError({code: 'service_unavailable'}),
  });

  expect(screen.getByText('Saved content')).toBeVisible();
});

test('offers Try again when one request is lost while the app is online', async () => {
  await renderQuery({
    isError: true,
    error: createOfflineError('Network Error'),
  });

  expect(screen.getByRole('button', {name: 'Try again'})).toBeVisible();
});
