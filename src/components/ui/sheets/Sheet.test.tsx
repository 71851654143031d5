import { screen } from '@testing-library/react-native';
import { mockAndroidBack } from '../../../../dev/testing/mockAndroidBack';
import { renderComponent } from '../../../../dev/testing/renderComponent';
import { pressButton } from '../../../../dev/testing/userActions';
import { Button, Sheet, Text, useSheet } from '..';

function SheetWithButton() {
  const sheet = useSheet();
  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <Sheet title="Filters" isOpen={sheet.isOpen} onClose={sheet.close}>
        <Text>Content</Text>
      </Sheet>
    </>
  );
}

async function openSheet(): Promise<void> {
  renderComponent(<SheetWithButton />);
  await pressButton('Open');
  await screen.findByText('Content');
}

describe('Sheet', () => {
  it('closes on Android back', async () => {
    const pressAndroidBack = mockAndroidBack();
    await openSheet();

    pressAndroidBack();

    expect(screen.queryByText('Content')).toBeNull();
  });

  it('hides the screen behind it from screen readers', async () => {
    await openSheet();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('opens again while it is still closing', async () => {
    await openSheet();
    await pressButton('Close');

    await pressButton('Open');

    expect(await screen.findByText('Content')).toBeOnTheScreen();
  });
});
