import {screen, userEvent} from '@testing-library/react-native';

/** Wait for the button named `name`, then press it. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}
