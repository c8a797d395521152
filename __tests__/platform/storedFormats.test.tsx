// These strings are what the first release stores on a phone. Every later release must open them,
// so add a string for a new format and never edit one.
import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createOutboxFile } from '@/services/chat/chatFiles';
import { readPreferences } from '@/services/preferences';
import { createUserFiles } from '@/services/userFiles';
import { createFakePorts } from '@/test/fakes/fakePorts';
import { buildOrder, buildWorker } from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';

const ORDER_ID = '00000000-0000-4000-8000-000000009010';

const PREFERENCES = '{"chosenLanguage":"zh","isLargeText":true,"hasConsented":true}';

const SESSION = `{
  "user": {
    "id": "00000000-0000-4000-8000-000000009002", "phone": "+8613800000002",
    "roles": ["customer", "worker"], "displayName": "王师傅", "avatarUrl": null, "language": "en",
    "notificationSettings": {"newJobs": true, "quotes": true, "orders": true, "chat": true, "quietHours": null},
    "worker": null, "createdAt": "2027-03-01T02:00:00.000Z", "deletedAt": null
  },
  "preferredRole": "worker",
  "pushToken": "00000000-0000-4000-8000-000000000001"
}`;

const REQUEST_DRAFTS = `[{
  "id": "00000000-0000-4000-8000-000000000002",
  "values": {
    "tradeId": "00000000-0000-4000-8000-000000009005", "description": "厨房水龙头漏水",
    "photoUrls": ["/uploads/00000000-0000-4000-8000-000000009019", "00000000-0000-4000-8000-000000000003.jpg"],
    "addressLine": "文三路 100 号", "district": "330106", "lat": 30.2741, "lng": 120.1302,
    "timePref": "slot", "slotDate": "2027-03-02", "slotPart": "morning", "budgetCny": "１８０",
    "sourceRequestId": "00000000-0000-4000-8000-000000009008"
  }
}]`;

const WORKER_PROFILE_DRAFT = `{
  "realName": "艾力·买买提", "idConsent": true, "idPhotoUrl": "00000000-0000-4000-8000-000000000004.jpg",
  "tradeIds": ["00000000-0000-4000-8000-000000009005"], "baseLat": 30.26, "baseLng": 120.12,
  "baseDistrict": "330106", "radiusKm": 15, "avatarUrl": null, "bio": "二十年水电经验"
}`;

const CHAT_DRAFT = '"我在楼下"';

const CHAT_OUTBOX = `[{
  "orderId": "${ORDER_ID}", "senderId": "00000000-0000-4000-8000-000000009001",
  "clientId": "00000000-0000-4000-8000-000000000005", "text": "门铃坏了", "photoFileName": null,
  "photoUrl": null, "errorCode": null, "createdAt": "2027-03-01T02:00:00.000Z"
}, {
  "orderId": "${ORDER_ID}", "senderId": "00000000-0000-4000-8000-000000009001",
  "clientId": "00000000-0000-4000-8000-000000000006", "text": null,
  "photoFileName": "00000000-0000-4000-8000-000000000007.jpg",
  "photoUrl": null, "errorCode": "timeout", "createdAt": "2027-03-01T02:00:01.000Z"
}]`;

function createPortsWithFile(fileName: string, text: string) {
  const ports = createFakePorts();
  ports.storedFiles.set(fileName, text);
  return ports;
}

test('stored preferences open', async () => {
  await AsyncStorage.setItem('preferences', PREFERENCES);

  expect(await readPreferences()).toMatchObject(JSON.parse(PREFERENCES));
});

test('a stored session opens offline, in its role', async () => {
  const ports = createPortsWithFile('session.json', SESSION);
  ports.storedSecrets.set('session-token', 'token');
  await renderApp({ ports, isSignedIn: false, isOnline: false, path: 'profile' });

  expect(await screen.findByText('王师傅')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Job Feed' })).toBeOnTheScreen();
});

test('a stored request draft opens', async () => {
  const ports = createPortsWithFile('request-drafts.json', REQUEST_DRAFTS);
  await renderApp({ ports, isOnline: false, path: 'post-request' });

  expect(await screen.findByDisplayValue('厨房水龙头漏水')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('文三路 100 号')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('１８０')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Morning/ })).toBeChecked();
  expect(screen.getAllByLabelText(/^Remove photo/)).toHaveLength(2);
});

test('a stored onboarding draft opens', async () => {
  const ports = createPortsWithFile('worker-profile-draft.json', WORKER_PROFILE_DRAFT);
  const user = buildWorker({ worker: null });
  await renderApp({ ports, user, isOnline: false, path: 'worker-onboarding' });

  expect(await screen.findByDisplayValue('艾力·买买提')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('二十年水电经验')).toBeOnTheScreen();
  expect(screen.getByText(/15 km/)).toBeOnTheScreen();
  expect(screen.getByLabelText('View photo 1')).toBeOnTheScreen();
});

test('a stored chat draft opens', async () => {
  const ports = createPortsWithFile(`chat-draft-${ORDER_ID}.json`, CHAT_DRAFT);
  await renderApp({ ports, path: `order/${ORDER_ID}/chat`, answers: { getOrder: buildOrder() } });

  expect(await screen.findByDisplayValue('我在楼下')).toBeOnTheScreen();
});

test('a stored chat outbox opens', async () => {
  const { files } = createPortsWithFile('chat-outbox.json', CHAT_OUTBOX);
  const messages = await createOutboxFile(createUserFiles(files)).readItems();

  expect(messages).toMatchObject(JSON.parse(CHAT_OUTBOX));
});

test('a file in an unknown format is copied before a write replaces it', async () => {
  const { files } = createPortsWithFile('chat-outbox.json', '{"version":2}');
  const outboxFile = createOutboxFile(createUserFiles(files));
  await outboxFile.writeItems(await outboxFile.readItems());

  expect(await files.readText('chat-outbox.json.invalid')).toBe('{"version":2}');
});
