import { createPageSchema, pageQuerySchema, tabQuerySchema } from '../schemas/page';
import { feedSummarySchema, jobDetailSchema, jobSchema } from '../schemas/requests';
import { responseInputSchema, responseSchema } from '../schemas/responses';
import { replyInputSchema, reviewSchema } from '../schemas/reviews';
import {
  availabilityInputSchema,
  certificateInputSchema,
  certificateSchema,
  workerDetailSchema,
  workerProfileInputSchema,
  workerProfileSchema,
} from '../schemas/workers';
import type { RouteTable } from './routeDefinition';

export const WORKER_ROUTES = {
  saveWorkerProfile: {
    method: 'PUT',
    path: '/me/worker',
    summary: 'Submit or change the worker profile',
    access: 'worker',
    body: workerProfileInputSchema,
    response: workerProfileSchema,
  },
  setAvailability: {
    method: 'PUT',
    path: '/me/worker/availability',
    summary: 'Pause or resume new jobs',
    access: 'worker',
    body: availabilityInputSchema,
    response: workerProfileSchema,
  },
  listCertificates: {
    method: 'GET',
    path: '/me/worker/certificates',
    summary: "List the worker's own certificates",
    access: 'worker',
    query: pageQuerySchema,
    response: createPageSchema(certificateSchema),
  },
  addCertificate: {
    method: 'POST',
    path: '/me/worker/certificates',
    summary: 'Submit a certificate for checking',
    access: 'worker',
    body: certificateInputSchema,
    response: certificateSchema,
  },
  deleteCertificate: {
    method: 'DELETE',
    path: '/me/worker/certificates/:id',
    summary: 'Remove a certificate',
    access: 'worker',
  },
  getWorker: {
    method: 'GET',
    path: '/workers/:userId',
    summary: "Get a worker's public page",
    access: 'user',
    response: workerDetailSchema,
  },
  listWorkerReviews: {
    method: 'GET',
    path: '/workers/:userId/reviews',
    summary: "List a worker's reviews, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
  },
  replyToReview: {
    method: 'POST',
    path: '/reviews/:id/reply',
    summary: 'Reply once to a review',
    access: 'worker',
    body: replyInputSchema,
    response: reviewSchema,
  },
  listFeed: {
    method: 'GET',
    path: '/feed',
    summary: 'List matching open requests, nearest first',
    access: 'worker',
    query: pageQuerySchema,
    response: createPageSchema(jobSchema),
  },
  getFeedSummary: {
    method: 'GET',
    path: '/feed/summary',
    summary: 'Count the matching open requests',
    access: 'worker',
    response: feedSummarySchema,
  },
  listJobs: {
    method: 'GET',
    path: '/jobs',
    summary: 'List the requests that the worker has quoted on',
    access: 'worker',
    query: tabQuerySchema,
    response: createPageSchema(jobDetailSchema),
  },
  getJob: {
    method: 'GET',
    path: '/jobs/:id',
    summary: 'Get a request as a worker may see it',
    access: 'worker',
    response: jobDetailSchema,
  },
  submitResponse: {
    method: 'POST',
    path: '/requests/:id/responses',
    summary: 'Quote on a request',
    access: 'worker',
    body: responseInputSchema,
    response: responseSchema,
  },
  withdrawResponse: {
    method: 'POST',
    path: '/responses/:id/withdraw',
    summary: 'Withdraw a quote',
    access: 'worker',
    response: responseSchema,
  },
} as const satisfies RouteTable;
