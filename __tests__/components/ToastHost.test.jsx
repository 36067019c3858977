import {act, screen, userEvent} from '@testing-library/react-native';
import {Screen} from '../../src/components';
import {showSuccessToast} from '../../src/utils/toast';
import {renderScreen} from '../support';

test('a press hides the toast', async () => {
  await renderScreen(<Screen />);
  act(() => showSuccessToast('Saved'));

  await userEvent.press(screen.getByText('Saved'));

  expect(screen.queryByText('Saved')).toBeNull();
});
