import type { RouteHandlers } from '../http/routeHandlers';
import {
  addCertificate,
  decideCertificate,
  deleteCertificate,
  listCertificateCases,
  listCertificates,
} from './certificates';
import { setAvailability } from './profile';
import { getWorkerCase, listWorkerCases } from './verification';
import { getWorkerDetail } from './workerViews';

export const workerRoutes = {
  setAvailability: (context, { body }) => setAvailability(context, body.isPaused),
  getWorker: (context, { params }) => getWorkerDetail(context, params.userId),
  listCertificates: (context, { query }) => listCertificates(context, query),
  addCertificate: (context, { body }) => addCertificate(context, body),
  deleteCertificate: (context, { params }) => deleteCertificate(context, params.id),
  listWorkerCases: (context, { query }) => listWorkerCases(context, query),
  getWorkerCase: (context, { params }) => getWorkerCase(context, params.userId),
  listCertificateCases: (context, { query }) => listCertificateCases(context, query),
  decideCertificate: (context, { params, body }) => decideCertificate(context, params.id, body),
} satisfies Partial<RouteHandlers>;
