import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { fillLine, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

// The library exports memoized components, and the test renderer finds the component inside.
const getSheet = () => screen.UNSAFE_getByType(BottomSheet.type);

async function openLineSheet() {
  await renderApp({ path: '/jobs/new' });
  await pressButton('Add item');
  await screen.findByLabelText('Description');
}

function focusFieldAt(label, top) {
  View.prototype.measureLayout.mockImplementation((_content, onMeasured) => onMeasured(0, top));
  fireEvent(screen.getByLabelText(label), 'focus', { nativeEvent: { target: 1 } });
}

function shortenSheet() {
  ScrollView.prototype.scrollTo.mockClear();
  act(() =>
    screen.UNSAFE_getByType(BottomSheetScrollView.type).props.onLayout({ nativeEvent: { layout: { height: 200 } } }),
  );
}

afterEach(() => jest.clearAllMocks());

describe('a field in a sheet', () => {
  afterEach(() => View.prototype.measureLayout.mockReset());

  test('is scrolled to the title when it gains focus', async () => {
    await openLineSheet();
    focusFieldAt('Discount', 240);
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 240 });
  });

  test('is scrolled to again when the keyboard shortens the sheet', async () => {
    await openLineSheet();
    focusFieldAt('Discount', 240);
    shortenSheet();
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 240 });
  });

  test('is not scrolled to after it loses focus', async () => {
    await openLineSheet();
    focusFieldAt('Discount', 240);
    await act(async () => fireEvent(screen.getByLabelText('Discount'), 'blur', { nativeEvent: { target: 1 } }));
    shortenSheet();
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });

  test('selects its text on focus, and not again while it is focused', async () => {
    await openLineSheet();
    expect(screen.getByLabelText('Unit price')).toHaveProp('selectTextOnFocus', true);
    focusFieldAt('Unit price', 80);
    expect(screen.getByLabelText('Unit price')).toHaveProp('selectTextOnFocus', false);
  });

  test('has its error spoken', async () => {
    await openLineSheet();
    await fillLine({ Description: 'Cable', Quantity: '0', 'Unit price': '5' });
    await pressButton('Done');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(screen.getByRole('alert').props.children);
  });
});

test('screen readers move to the title of a sheet that has risen', async () => {
  await openLineSheet();
  act(() => getSheet().props.onChange(0));
  const [target, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([target.props.children, eventType]).toEqual(['Item 1', 'focus']);
});

test('a sheet that replaces another is a new sheet', async () => {
  await renderApp({ data: 'sampleData', tier: 'pro', path: '/clients' });
  fireEvent.press((await screen.findAllByRole('button', { name: /\d jobs?/ }))[0]);
  await pressButton('More actions');
  const menuSheet = getSheet();
  await pressButton(/Delete client/);
  expect(getSheet() === menuSheet).toBe(false);
});
