import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildPage, buildRequestDetail, buildSavedAddress, IDS } from '@/test/fakes/records';
import { advanceTime, renderApp } from '@/test/fakes/renderApp';

const SHEET_EXIT_MS = 300;

export const DESCRIPTION = 'The bathroom tap will not close';
export const TAP_REPAIR_PATH = `post-request?tradeId=${IDS.trade}`;

/** Opens Post Request for tap repair, as a customer with one saved address. */
export function renderPostRequest({
  answers,
  ...options
}: NonNullable<Parameters<typeof renderApp>[0]> = {}) {
  return renderApp({
    path: TAP_REPAIR_PATH,
    answers: {
      listAddresses: buildPage([buildSavedAddress()]),
      createAddress: buildSavedAddress(),
      publishRequest: buildRequestDetail(),
      editRequest: buildRequestDetail(),
      getRequest: buildRequestDetail(),
      ...answers,
    },
    ...options,
  });
}

export async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(SHEET_EXIT_MS);
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function describeAndPublish() {
  await fillField('Description', DESCRIPTION);
  await pressControl('button', 'Publish');
}
