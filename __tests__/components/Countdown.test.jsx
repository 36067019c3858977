import {act, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {Countdown} from '../../src/components';
import {setServerTime} from '../../src/services/serverClock';
import {HOUR_MS, formatTimer} from '../../src/utils/duration';

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

test('counts down each second', () => {
  render(<Countdown until={Date.now() + 60_000} format={formatTimer} />);

  advanceTime(18_000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:42');
});

test("uses the server's clock when the device's clock is slow", () => {
  setServerTime(Date.now() + 2 * HOUR_MS);

  render(<Countdown until={Date.now() + 5 * HOUR_MS} />);

  expect(screen.getByRole('timer')).toHaveTextContent('3 h');
});

test('does not render while its text is unchanged', () => {
  const onRender = jest.fn();
  render(
    <Profiler id="countdown" onRender={onRender}>
      <Countdown until={Date.now() + 5.5 * HOUR_MS} />
    </Profiler>,
  );

  advanceTime(60_000);

  expect(onRender).toHaveBeenCalledTimes(1);
});

test('calls onExpire once', () => {
  const onExpire = jest.fn();
  render(<Countdown until={Date.now() + 1000} onExpire={onExpire} />);

  advanceTime(2000);
  advanceTime(2000);

  expect(onExpire).toHaveBeenCalledTimes(1);
});
