import { renderHook } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { TextScaleContext, useScaledTextStyle } from './text-scale';

async function getFontSize(systemScale: number, minScale: number, maxScale?: number) {
  const { result } = await renderHook(() => useScaledTextStyle({ fontSize: 20 }, maxScale), {
    wrapper: ({ children }) => (
      <TextScaleContext value={{ systemScale, minScale }}>{children}</TextScaleContext>
    ),
  });
  return StyleSheet.flatten(result.current).fontSize;
}

test('the text size setting enlarges the font', async () => {
  expect(await getFontSize(1, 1.5)).toBe(30);
});

test('the setting adds only what the system scale lacks', async () => {
  expect(await getFontSize(1.25, 1.5)).toBe(24);
});

test('the setting does not reduce a larger system scale', async () => {
  expect(await getFontSize(2, 1.25)).toBe(20);
});

test('maxScale limits the setting', async () => {
  expect(await getFontSize(1, 1.5, 1.2)).toBe(24);
});
