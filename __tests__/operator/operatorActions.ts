import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  // A sheet's button comes after the screen's button of the same name.
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

export async function decideWithReason(buttonLabel: string, presetReason: string) {
  await pressButton(buttonLabel);
  await userEvent.press(await screen.findByRole('radio', { name: presetReason }));
  await pressButton(buttonLabel);
}

export async function finishPhotoLoad(label: string) {
  await fireEvent(await screen.findByLabelText(label), 'load', { nativeEvent: {} });
}
