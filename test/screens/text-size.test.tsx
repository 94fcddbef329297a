import { screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FakeApi } from '../fake-api/server';
import { renderApp } from '../support/render-app';

const BODY_FONT_SIZE = 16;

function setSystemFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

it("follows the phone's font scale", async () => {
  setSystemFontScale(1.5);

  await renderApp(new FakeApi(), '/my');

  expect(await screen.findByText('Text size')).toHaveStyle({ fontSize: BODY_FONT_SIZE * 1.5 });
});

it('stops enlarging text at 200%', async () => {
  setSystemFontScale(3);

  await renderApp(new FakeApi(), '/my');

  expect(await screen.findByText('Text size')).toHaveStyle({ fontSize: BODY_FONT_SIZE * 2 });
});

it('enlarges text when the user chooses a larger size', async () => {
  setSystemFontScale(1);
  await renderApp(new FakeApi(), '/my');

  await userEvent.press(await screen.findByRole('tab', { name: 'Large' }));

  expect(screen.getByText('Text size')).toHaveStyle({ fontSize: BODY_FONT_SIZE * 1.25 });
});

it("keeps the phone's font scale when it exceeds the chosen size", async () => {
  setSystemFontScale(1.8);
  await renderApp(new FakeApi(), '/my');

  await userEvent.press(await screen.findByRole('tab', { name: 'Large' }));

  expect(screen.getByText('Text size')).toHaveStyle({ fontSize: BODY_FONT_SIZE * 1.8 });
});
