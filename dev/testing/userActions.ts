import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button is shown and enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function chooseOption(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Opens the airport picker from `fieldName` and chooses `airportCode`. */
export async function chooseAirport(
  fieldName: string | RegExp,
  airportCode: string,
): Promise<void> {
  await pressButton(fieldName);
  fireEvent.changeText(await screen.findByRole('searchbox'), airportCode);
  await pressButton(new RegExp(`, ${airportCode}$`));
}

/** Opens the calendar from `fieldName` and taps each day, such as `12 March`. */
export async function chooseDays(
  fieldName: string | RegExp,
  days: string[],
): Promise<void> {
  await pressButton(fieldName);
  for (const day of days) {
    fireEvent.press(await screen.findByLabelText(new RegExp(`day ${day}`)));
  }
  fireEvent.press(screen.getByLabelText('Done'));
}

export async function selectTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}
