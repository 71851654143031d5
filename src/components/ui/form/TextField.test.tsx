import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderComponent } from '../../../../dev/testing/renderComponent';
import { TextField } from './TextField';

describe('TextField', () => {
  it('aligns an empty Arabic field to the right', () => {
    renderComponent(<TextField label="الاسم" value="" />, 'ar');

    expect(screen.getByLabelText('الاسم')).toHaveStyle({ textAlign: 'right' });
  });

  it('shows its error as an alert', () => {
    renderComponent(<TextField label="Name" error="Enter a name." />);

    expect(
      screen.getByRole('alert', { name: 'Enter a name.' }),
    ).toBeOnTheScreen();
  });

  it('announces its error to VoiceOver', () => {
    renderComponent(<TextField label="Email" error="Enter an email." />);

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenCalledWith('Enter an email.', { queue: true });
  });

  it('hides a password', () => {
    renderComponent(<TextField label="Password" isPassword />);

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      true,
    );
  });

  it('reveals a password on request', () => {
    renderComponent(<TextField label="Password" isPassword />);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });
});
