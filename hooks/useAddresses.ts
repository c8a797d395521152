import type { Page, SavedAddress } from '@jianglin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteMutation, type RouteMutation } from './useRouteMutation';
import { useRouteQuery, useSetRouteData } from './useRouteQuery';

/** Last used first, all on one page. */
export function useAddresses(): UseQueryResult<Page<SavedAddress>> {
  return useRouteQuery('listAddresses', {});
}

export function useCreateAddress(): RouteMutation<'createAddress'> {
  return useRouteMutation('createAddress', ['account']);
}

/** An update also moves the address to the top of the list. */
export function useUpdateAddress(): RouteMutation<'updateAddress'> {
  const addresses = useAddresses().data?.items ?? [];
  const setRouteData = useSetRouteData();
  return useRouteMutation('updateAddress', ['account'], (address) => {
    const items = [address, ...addresses.filter(({ id }) => id !== address.id)];
    setRouteData('listAddresses', {}, { items, nextCursor: null });
  });
}

export function useDeleteAddress(): RouteMutation<'deleteAddress'> {
  return useRouteMutation('deleteAddress', ['account']);
}
