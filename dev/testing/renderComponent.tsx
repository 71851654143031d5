import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SheetProvider } from '../../src/components/ui/sheets/SheetProvider';
import { createI18n, type Locale } from '../../src/libs/i18n';

/** Renders a component that needs no store or navigator. */
export function renderComponent(
  element: ReactElement,
  locale: Locale = 'en',
): void {
  render(
    <I18nextProvider i18n={createI18n(locale)}>
      <SheetProvider>{element}</SheetProvider>
    </I18nextProvider>,
  );
}
