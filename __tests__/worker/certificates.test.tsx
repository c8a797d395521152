import { expect, test } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildCertificate, buildPage, buildWorker } from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';

function renderCertificates(...certificates: ReturnType<typeof buildCertificate>[]) {
  const answers = { listCertificates: buildPage(certificates) };
  return renderApp({ user: buildWorker(), path: 'certificates', answers });
}

test('a certificate is valid through its last day in China, and expired after it', async () => {
  await renderCertificates(
    buildCertificate({ id: '1', kind: 'gas', status: 'verified', expiresOn: '2027-03-01' }),
    buildCertificate({ id: '2', kind: 'welding', status: 'verified', expiresOn: '2027-02-28' }),
  );

  expect(await screen.findByLabelText('Gas')).toHaveTextContent(/Checked/);
  expect(await screen.findByLabelText('Welding')).toHaveTextContent(/Expired/);
});

test('a rejected certificate shows the reason', async () => {
  await renderCertificates(buildCertificate({ status: 'rejected', rejectReason: 'Blurred photo' }));

  expect(await screen.findByText('Blurred photo')).toBeOnTheScreen();
});

test('an expiry date that does not exist is refused with an example', async () => {
  await renderCertificates();
  await userEvent.press(await screen.findByRole('button', { name: 'Add certificate' }));

  await fireEvent.changeText(await screen.findByLabelText('Expiry date'), '20300230');
  await userEvent.press(screen.getByRole('button', { name: 'Submit for checking' }));

  expect(await screen.findByText(/Enter a real date.*20300517/)).toBeOnTheScreen();
});
