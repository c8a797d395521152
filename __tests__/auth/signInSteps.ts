import { screen, userEvent } from '@testing-library/react-native';

export async function requestCode(phone = '19200000000') {
  await userEvent.paste(await screen.findByLabelText('Mobile number'), phone);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

export async function enterCode(text: string) {
  await userEvent.paste(await screen.findByLabelText('Verification code'), text);
}

export async function completeSignIn() {
  await requestCode();
  await enterCode('123456');
}
