import type { RouteHandlers } from '../http/routeHandlers';
import { cancelRequest } from './closing';
import { editRequest, publishRequest, republishRequest } from './publishing';
import { getRequestDetail, listRequests } from './requestViews';
import { createAddress, deleteAddress, listAddresses, updateAddress } from './savedAddresses';

export const requestRoutes = {
  publishRequest: async (context, { body }) =>
    getRequestDetail(context, await publishRequest(context, body)),
  republishRequest: async (context, { params }) =>
    getRequestDetail(context, await republishRequest(context, params.id)),
  editRequest: async (context, { params, body }) => {
    await editRequest(context, params.id, body);
    return getRequestDetail(context, params.id);
  },
  cancelRequest: async (context, { params }) => {
    await cancelRequest(context, params.id);
    return getRequestDetail(context, params.id);
  },
  listRequests: (context, { query }) => listRequests(context, query),
  getRequest: (context, { params }) => getRequestDetail(context, params.id),
  listAddresses: (context) => listAddresses(context),
  createAddress: (context, { body }) => createAddress(context, body),
  updateAddress: (context, { params, body }) => updateAddress(context, params.id, body),
  deleteAddress: (context, { params }) => deleteAddress(context, params.id),
} satisfies Partial<RouteHandlers>;
