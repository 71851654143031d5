import { screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';
import { renderComponent } from '../../../../dev/testing/renderComponent';
import { Text } from './Text';

afterEach(() => jest.restoreAllMocks());

describe('Text', () => {
  it('uses the Arabic font in Arabic', () => {
    renderComponent(<Text weight="bold">دبي</Text>, 'ar');

    expect(screen.getByText('دبي')).toHaveStyle({
      fontFamily: 'IBMPlexSansArabic-Bold',
    });
  });

  it('inherits the variant of the text around it', () => {
    renderComponent(
      <Text variant="display">
        Step 1. <Text weight="regular">Dates</Text>
      </Text>,
    );

    expect(screen.getByText('Dates')).toHaveStyle({ fontSize: 24 });
  });

  it('inherits the alignment of the text around it', () => {
    renderComponent(
      <Text align="center">
        <Text weight="bold">Safar</Text>Souq
      </Text>,
    );

    expect(screen.getByText('Safar')).toHaveStyle({ textAlign: 'center' });
  });

  it('leaves the mirroring of its alignment to a native RTL layout', () => {
    jest.replaceProperty(I18nManager, 'isRTL', true);

    renderComponent(<Text>دبي</Text>, 'ar');

    expect(screen.getByText('دبي')).toHaveStyle({ textAlign: 'left' });
  });

  it('isolates a left-to-right run in Arabic', () => {
    renderComponent(<Text isLtr>+971 50 123 4567</Text>, 'ar');

    expect(screen.getByText('\u2066+971 50 123 4567\u2069')).toBeOnTheScreen();
  });
});
