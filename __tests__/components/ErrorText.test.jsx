import {renderAsync} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {ErrorText} from '../../src/components';

test('is announced on iOS, which has no live regions', async () => {
  await renderAsync(<ErrorText message="18+ only" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.select({ios: [['18+ only']], android: []}),
  );
});
