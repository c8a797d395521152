import {
  type Coordinates,
  convertToRadians,
  EARTH_RADIUS_KM,
  type OrderStatus,
  type Role,
  type RouteInput,
} from '@jianglin/contract';
import sharp from 'sharp';

import { type Account, createAccount, type ServerAccess } from '@/dev/api/accounts';
import { advanceOrder, getTradeId } from '@/dev/api/scenarios';

type Server = ServerAccess & { location: Coordinates & { district: string } };
type ProfileFields = Partial<RouteInput<'saveWorkerProfile', 'body'>>;
type RequestFields = Partial<RouteInput<'publishRequest', 'body'>>;
type QuoteFields = Partial<RouteInput<'submitResponse', 'body'>>;

let phoneCount = 0;

/** Returns an E.164 number that no earlier call in this process returned. */
export function generatePhone() {
  phoneCount += 1;
  return `+86138${String(phoneCount).padStart(8, '0')}`;
}

export function createJpeg(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'steelblue' } })
    .jpeg()
    .toBuffer();
}

export function moveNorth({ lat, lng }: Coordinates, distanceKm: number) {
  return { lat: lat + distanceKm / EARTH_RADIUS_KM / convertToRadians(1), lng };
}

export function createUser(server: ServerAccess, ...roles: Role[]) {
  return createAccount(server, generatePhone(), roles);
}

/** Tap repair within 10 km of the server's default location. */
export async function buildProfileBody(
  server: Server,
  worker: Account,
  fields: ProfileFields = {},
) {
  return {
    realName: '王测试',
    idPhotoUrl: fields.idPhotoUrl ?? (await worker.uploadPhoto('id', await createJpeg())),
    idConsent: true,
    tradeIds: [await getTradeId(server, 'tap_repair')],
    baseLat: server.location.lat,
    baseLng: server.location.lng,
    baseDistrict: server.location.district,
    radiusKm: 10,
    bio: '做水电维修二十年',
    ...fields,
  };
}

export async function createPendingWorker(server: Server, fields?: ProfileFields) {
  const worker = await createUser(server, 'worker');
  await worker.callRoute('saveWorkerProfile', {
    body: await buildProfileBody(server, worker, fields),
  });
  return worker;
}

export async function createVerifiedWorker(server: Server, fields?: ProfileFields) {
  const worker = await createPendingWorker(server, fields);
  const operator = await createUser(server, 'operator');
  await operator.callRoute('decideVerification', {
    params: { userId: worker.id },
    body: { verification: 'verified' },
  });
  return worker;
}

/** An urgent tap repair at the server's default location. */
export async function buildRequestBody(server: Server, fields: RequestFields = {}) {
  return {
    tradeId: await getTradeId(server, 'tap_repair'),
    description: '厨房水龙头关不紧，一直在滴水',
    addressLine: '测试路 18 号 502 室',
    ...server.location,
    timePref: 'asap' as const,
    ...fields,
  };
}

export async function publishRequest(server: Server, customer: Account, fields?: RequestFields) {
  return customer.callRoute('publishRequest', { body: await buildRequestBody(server, fields) });
}

export function submitQuote(worker: Account, requestId: string, fields?: QuoteFields) {
  return worker.callRoute('submitResponse', {
    params: { id: requestId },
    body: { quoteCny: 180, ...fields },
  });
}

interface OrderOptions {
  status?: OrderStatus;
  customer?: Account;
  worker?: Account;
  request?: RequestFields;
  quote?: QuoteFields;
}

export async function createQuotedRequest(server: Server, options: OrderOptions = {}) {
  const customer = options.customer ?? (await createUser(server, 'customer'));
  const worker = options.worker ?? (await createVerifiedWorker(server));
  const request = await publishRequest(server, customer, options.request);
  return {
    customer,
    worker,
    request,
    response: await submitQuote(worker, request.id, options.quote),
  };
}

export async function createOrder(server: Server, options: OrderOptions = {}) {
  const quoted = await createQuotedRequest(server, options);
  const assignedOrder = await quoted.customer.callRoute('chooseResponse', {
    params: { id: quoted.response.id },
  });
  return {
    ...quoted,
    order: await advanceOrder(quoted, assignedOrder, options.status ?? 'assigned'),
  };
}
