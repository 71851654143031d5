import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../dev/testing/renderComponent';
import { Text } from './Text';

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

  it('isolates a left-to-right run in Arabic', () => {
    renderComponent(<Text isLtr>+971 50 123 4567</Text>, 'ar');

    expect(screen.getByText('\u2066+971 50 123 4567\u2069')).toBeOnTheScreen();
  });
});
