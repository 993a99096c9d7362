// NativeWind registers React Native's components by itself everywhere but in tests.
import 'react-native-css-interop/dist/runtime/components';

import { act, fireEvent, screen } from 'expo-router/testing-library';
import { colorScheme } from 'nativewind';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

import palette from '@/components/ui/palette.json';

import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function toRgba(hex) {
  return `rgba(${[1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(', ')}, 1)`;
}

// The classes are compiled as Metro compiles them for a phone.
beforeAll(() => {
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  });
  injectData(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }));
});

beforeEach(() => colorScheme.set('light'));

test('text has its font, size and figures', async () => {
  await renderApp({ path: '/jobs/new' });
  expect(screen.getByText('$0.00')).toHaveStyle({
    fontFamily: 'Inter_700Bold',
    fontSize: 22,
    lineHeight: 28,
    fontVariant: ['tabular-nums'],
  });
});

test('colours follow a change of appearance', async () => {
  await renderApp();
  expect(screen.getByRole('heading', { name: 'Jobs' })).toHaveStyle({ color: toRgba(palette.light.text) });
  act(() => colorScheme.set('dark'));
  expect(screen.getByRole('heading', { name: 'Jobs' })).toHaveStyle({ color: toRgba(palette.dark.text) });
});

test('a row shows that it is pressed', async () => {
  await renderApp({ path: '/settings' });
  const row = screen.getByRole('button', { name: /Appearance/ });
  fireEvent(row, 'pressIn');
  expect(row).toHaveStyle({ backgroundColor: toRgba(palette.light.surfaceMuted) });
});

test("a sheet's own input component takes the field's classes", async () => {
  await renderApp({ path: '/jobs/new' });
  await pressButton('Add item');
  const input = await screen.findByLabelText('Description');
  expect(input).toHaveStyle({ fontFamily: 'Inter_400Regular', color: toRgba(palette.light.text) });
  expect(input).toHaveProp('placeholderTextColor', toRgba(palette.light.textMuted));
});

test("a Japanese heading is bold in the phone's own font", async () => {
  await renderApp({ region: 'JP' });
  const [heading] = screen.getAllByRole('heading');
  expect(heading).toHaveStyle({ fontWeight: '700' });
  expect(heading).not.toHaveStyle({ fontFamily: 'Inter_700Bold' });
});
