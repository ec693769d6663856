import { render } from '@testing-library/react-native';

import { ServicesContext } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { createTestServices } from '@test/support/createTestServices';

import { ThemedWindow } from '../ThemedWindow';

test.each([
  ['light', { backgroundColor: '#F3F5F8', isDark: false }],
  ['dark', { backgroundColor: '#0B0F14', isDark: true }],
  ['black', { backgroundColor: '#000000', isDark: true }],
] as const)('applies the %s theme to the window', async (themeName, expected) => {
  const { device, services } = await createTestServices();

  render(
    <ServicesContext value={services}>
      <ThemeProvider preference={themeName}>
        <ThemedWindow />
      </ThemeProvider>
    </ServicesContext>,
  );

  expect(device.windowTheme).toEqual(expected);
});
