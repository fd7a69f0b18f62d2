import { expect, jest, test } from '@jest/globals';
import { fireEvent, render } from '@testing-library/react-native';
import { createElement } from 'react';
import { Touchable } from '../src/components/kit/Touchable';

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
