import { expect, jest, test } from '@jest/globals';
import { fireEvent, render } from '@testing-library/react-native';
import { createElement } from 'react';
import { countsAsTap } from '../src/components/kit/doubleTap';
import { Touchable } from '../src/components/kit/Touchable';
import { ClockPicker } from '../src/components/shared/typing/pickers';

function control(repeats = false) {
  const onPress = jest.fn();
  const view = render(createElement(Touchable, { onPress, repeats }));
  return (timestamp: number, pageX: number) => {
    onPress.mockClear();
    fireEvent.press(view.getByRole('button'), { nativeEvent: { timestamp, pageX, pageY: 300 } });
    return onPress.mock.calls.length === 1;
  };
}

test('on a phone the second tap of a pair is ignored, and one later or elsewhere is not', () => {
  const tap = control();
  expect([tap(1000, 100), tap(1200, 105), tap(1600, 105), tap(1700, 160)]).toEqual([true, false, true, true]);
});

test('a button that pages takes every tap', () => {
  const tap = control(true);
  expect([tap(5000, 100), tap(5100, 100)]).toEqual([true, true]);
});

test('a double tap neither closes a picker that it opened, nor reaches what a picker leaves behind', () => {
  const tap = (timeStamp: number, pageX: number) =>
    countsAsTap({ nativeEvent: { pageX, pageY: 300 }, timeStamp });
  const onPick = jest.fn();
  const clock = render(createElement(ClockPicker, { label: 'Time', value: '14:30', onPick, onDismiss() {} }));
  function tapDone(timestamp: number) {
    fireEvent(clock.getByText('Done'), 'touchStart', { nativeEvent: { timestamp, pageX: 200, pageY: 300 } });
    fireEvent.press(clock.getByText('Done'));
  }

  expect(tap(9000, 200)).toBe(true);
  tapDone(9200);
  expect(onPick).not.toHaveBeenCalled();
  tapDone(11_000);
  expect(onPick.mock.calls).toEqual([['14:30']]);
  expect(tap(11_200, 200)).toBe(false);
});
