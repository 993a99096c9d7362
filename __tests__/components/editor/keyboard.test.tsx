import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const HOME_INDICATOR_HEIGHT = 34;

async function openEditor({ isKeyboardVisible }) {
  useKeyboardState.mockImplementation((select) => select({ isVisible: isKeyboardVisible }));
  await renderApp({ path: '/jobs/new' });
  const insets = { top: 0, right: 0, bottom: HOME_INDICATOR_HEIGHT, left: 0 };
  act(() => fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', { nativeEvent: { insets } }));
}

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

describe('with the keyboard closed', () => {
  beforeEach(() => openEditor({ isKeyboardVisible: false }));

  test('the totals bar shows the subtotal', () => {
    expect(screen.getByText('Subtotal $0.00')).toBeOnTheScreen();
  });

  test("a sheet's buttons clear the home indicator", async () => {
    await pressButton('Add item');
    expect(await screen.findByTestId('sheet-footer')).toHaveStyle({ paddingBottom: HOME_INDICATOR_HEIGHT });
  });
});

describe('with the keyboard open', () => {
  beforeEach(() => openEditor({ isKeyboardVisible: true }));

  test('the totals bar keeps only the total and the primary action', () => {
    expect(screen.queryByText(/Subtotal/)).toBeNull();
    expect(screen.getByText('$0.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview estimate' })).toBeOnTheScreen();
  });

  test("a sheet's buttons leave no gap for the home indicator", async () => {
    await pressButton('Add item');
    expect(await screen.findByTestId('sheet-footer')).toHaveStyle({ paddingBottom: 12 });
  });
});
