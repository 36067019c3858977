import {act, renderHookAsync} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {useReduceMotion} from '../../src/hooks/useReduceMotion';

test('follows the system setting from its initial value', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  const {result} = await renderHookAsync(useReduceMotion);
  const [[, notifySettingChange]] =
    AccessibilityInfo.addEventListener.mock.calls;
  expect(result.current).toBe(true);

  act(() => notifySettingChange(false));

  expect(result.current).toBe(false);
});
