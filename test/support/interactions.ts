import { act, fireEvent, screen } from '@testing-library/react-native';

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
