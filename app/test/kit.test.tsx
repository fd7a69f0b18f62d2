import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Modal, Text, View, type ModalProps } from 'react-native';
import { confirm, ConfirmHost } from '../src/components/kit/confirm';
import { Field } from '../src/components/kit/Field';
import { Notice } from '../src/components/kit/Notice';
import { Sheet } from '../src/components/kit/Sheet';
import { toast } from '../src/components/kit/toast';

// As RCTModalHostViewComponentView: it presents once, which UIKit refuses while another modal fades out.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useLayoutEffect, useState } = jest.requireActual<typeof import('react')>('react');
  const fade = process.env.EXPO_OS === 'ios' ? 300 : 0;
  let goneAt = -Infinity;
  function present(show: (shown: boolean) => void) {
    if (performance.now() < goneAt) return undefined;
    show(true);
    return () => void (goneAt = performance.now() + fade);
  }
  function SystemModal({ visible = true, children }: ModalProps) {
    const [isShown, show] = useState(false);
    useLayoutEffect(() => (visible ? present(show) : undefined), [visible]);
    return isShown ? children : null;
  }
  return { __esModule: true, default: SystemModal };
});

jest.useFakeTimers();
const aSecondPasses = () => act(() => jest.advanceTimersByTimeAsync(1000));
const spoken = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const heard = () => spoken.mock.calls.map(([text]) => text);

beforeEach(() => {
  jest.advanceTimersByTime(1000);
  spoken.mockClear();
});

const sheet = (title: string) => (
  <View>
    <Sheet key={title} title={title} onClose={() => {}} />
  </View>
);

test('a sheet opens at once, in any orientation', () => {
  render(sheet('Period'));
  expect(screen.queryByText('Period')).not.toBeNull();
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toEqual(
    expect.arrayContaining(['portrait', 'landscape']),
  );
});

test('a sheet that takes the place of another is shown', async () => {
  render(sheet('Period'));
  screen.rerender(sheet('Own dates'));
  await aSecondPasses();
  expect(screen.queryByText('Own dates')).not.toBeNull();
});

test('a question that follows on an answer is shown', async () => {
  render(<ConfirmHost />);
  await act(async () => void confirm({ title: 'Undo the import?', confirmLabel: 'Undo' }));
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await act(async () => void confirm({ title: 'Some were edited', confirmLabel: 'Undo anyway' }));
  await aSecondPasses();
  expect(screen.queryByText('Some were edited')).not.toBeNull();
});

test('a screen reader is told of a toast, and of an error once, with its field', () => {
  const field = (error?: string): ReactNode => (
    <Field label="Title" error={error}>
      <Text />
    </Field>
  );
  render(<>{field()}</>);
  screen.rerender(<>{field('Fill this in')}</>);
  screen.rerender(<>{field('Fill this in')}</>);
  toast('Saved');
  expect(heard()).toEqual(['Title: Fill this in', 'Saved']);
});

test('it is told of a warning, and of an explanation only when that changes', () => {
  const notices = (explanation: string) => (
    <>
      <Notice tone="danger" title="Not saved" text="The storage is full" />
      <Notice text={explanation} />
    </>
  );
  render(notices('Nobody has seen it'));
  screen.rerender(notices('Kim has seen it'));
  expect(heard()).toEqual(['Not saved. The storage is full', 'Kim has seen it']);
});
