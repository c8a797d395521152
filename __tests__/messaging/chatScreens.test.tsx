import { expect, test } from '@jest/globals';
import { ERRORS, LIMITS, type ChatSendInput } from '@jianglin/contract';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildFailure } from '@/test/fakes/fakeApi';
import {
  buildChatMessage,
  buildChatThread,
  buildOrder,
  buildPage,
  IDS,
} from '@/test/fakes/records';
import { advanceTime, renderApp } from '@/test/fakes/renderApp';

const CHAT_PATH = `order/${IDS.order}/chat`;
/** The socket's own `message` is Chinese whatever the app's language. */
const REFUSAL = {
  ok: false,
  error: { code: 'chat_limit', message: ERRORS.chat_limit.zh, fields: {} },
};

async function renderChat(messages = [buildChatMessage()]) {
  const app = await renderApp({
    path: CHAT_PATH,
    answers: { getOrder: buildOrder(), listMessages: buildPage(messages) },
  });
  await screen.findByRole('button', { name: 'Call' });
  return app;
}

function typeMessage(text: string) {
  return fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function pressButton(name: string) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

async function renderRefusedMessage() {
  const app = await renderChat();
  app.socket.emitWithAck.mockResolvedValueOnce(REFUSAL);
  await typeMessage('Hello');
  await pressButton('Send');
  return app;
}

test("a refused message shows the reason in the user's language", async () => {
  await renderRefusedMessage();

  expect(await screen.findByText(`Not sent: ${ERRORS.chat_limit.en}`)).toBeOnTheScreen();
});

test('a closed chat has a notice in place of the composer', async () => {
  await renderApp({
    path: CHAT_PATH,
    answers: { getOrder: buildOrder({ status: 'completed', isChatClosed: true }) },
  });

  expect(await screen.findByText(/^This chat is closed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a refused message can be resent', async () => {
  const { socket } = await renderRefusedMessage();
  socket.emitWithAck.mockImplementationOnce(async (_event, input: ChatSendInput) => ({
    ok: true,
    data: buildChatMessage({ ...input, senderId: IDS.customer, sequence: 2 }),
  }));

  await pressButton('Resend');

  expect(screen.queryByText(/Not sent|Sending/)).toBeNull();
  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('a refused message is removed after a confirmation', async () => {
  await renderRefusedMessage();

  await pressButton('Remove');
  await screen.findByText('Remove this unsent message?');
  await pressButton('Remove');

  expect(screen.queryByText('Hello')).toBeNull();
});

test('Messages marks a thread whose message was refused', async () => {
  const { api, restartApp } = await renderRefusedMessage();
  api.setAnswers({ listThreads: buildPage([buildChatThread()]) });

  await restartApp({ path: 'messages' });

  expect(await screen.findByText('[Not sent] Hello')).toBeOnTheScreen();
});

test('a message that is broadcast before its acknowledgement shows once', async () => {
  const { socket } = await renderChat();
  socket.emitWithAck.mockImplementationOnce((_event, input: ChatSendInput) => {
    socket.emitFromServer(
      'chat:message',
      buildChatMessage({ ...input, senderId: IDS.customer, sequence: 2 }),
    );
    return new Promise(() => {});
  });

  await typeMessage('Hello');
  await pressButton('Send');

  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('text over the limit names the limit and cannot be sent', async () => {
  await renderChat();

  await typeMessage('水'.repeat(LIMITS.chatTextLength.max + 1));

  expect(screen.getByText('Write at most 2000 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a double tap on a phrase sends it once', async () => {
  await renderChat();

  await pressButton('Send: OK, thanks');
  await pressButton('Send: OK, thanks');

  expect(screen.getAllByLabelText('From you: OK, thanks')).toHaveLength(1);
});

test('unsent text survives a restart', async () => {
  const { restartApp } = await renderChat();
  await typeMessage('The gate code is');

  await restartApp({ path: CHAT_PATH });

  expect(await screen.findByDisplayValue('The gate code is')).toBeOnTheScreen();
});

test('the history shows after an offline restart', async () => {
  const { restartApp } = await renderChat();

  await restartApp({ path: CHAT_PATH, isOnline: false });

  expect(await screen.findByText('I am on my way.')).toBeOnTheScreen();
  expect(await screen.findByText(/Reconnecting/)).toBeOnTheScreen();
});

test('a message that arrives in the background is marked read only on return', async () => {
  const { api, socket } = await renderChat([]);
  await act(() => focusManager.setFocused(false));

  await act(() => socket.emitFromServer('chat:message', buildChatMessage()));
  await advanceTime(0);
  expect(api.getCalls('markMessagesRead')).toEqual([]);

  await act(() => focusManager.setFocused(true));
  await advanceTime(0);
  expect(api.getCalls('markMessagesRead')).toMatchObject([{ body: { sequence: 1 } }]);
});

test("a former user's message shows as erased", async () => {
  await renderChat([buildChatMessage({ text: null })]);

  expect(await screen.findByText('Erased when the account was deleted')).toBeOnTheScreen();
});

test("Call dials the order's relay", async () => {
  const { ports } = await renderChat();
  const { relay } = buildOrder();

  await pressButton('Call');

  expect(ports.dialer.dialNumber).toHaveBeenCalledWith(relay!.number, relay!.extension);
});

test("someone else's chat shows the refusal and no composer", async () => {
  await renderApp({ path: CHAT_PATH, answers: { listMessages: buildFailure('not_found') } });

  expect(await screen.findByText(ERRORS.not_found.en)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('Messages without threads says how a chat starts', async () => {
  await renderApp({ path: 'messages' });

  expect(await screen.findByText('Once you choose a worker, you can chat here.')).toBeOnTheScreen();
});
