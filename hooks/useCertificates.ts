import type { Certificate } from '@jianglin/contract';
import { usePagedRouteQuery, type PagedQuery } from './usePagedRouteQuery';
import { useRouteMutation, type RouteMutation } from './useRouteMutation';

export function useCertificates(): PagedQuery<Certificate> {
  return usePagedRouteQuery('listCertificates', {});
}

export function useAddCertificate(): RouteMutation<'addCertificate'> {
  return useRouteMutation('addCertificate', ['account']);
}

export function useDeleteCertificate(): RouteMutation<'deleteCertificate'> {
  return useRouteMutation('deleteCertificate', ['account']);
}
