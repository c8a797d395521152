import type { Block } from '@jianglin/contract';
import { usePagedRouteQuery, type PagedQuery } from './usePagedRouteQuery';
import { useRouteMutation, type RouteMutation } from './useRouteMutation';

/** A block withdraws open quotes, changes who is matched and closes the chats of past orders. */
const BLOCK_TOPICS = ['account', 'requests', 'jobs', 'orders'] as const;

export function useBlocks(): PagedQuery<Block> {
  return usePagedRouteQuery('listBlocks', {});
}

export function useBlockUser(): RouteMutation<'blockUser'> {
  return useRouteMutation('blockUser', BLOCK_TOPICS);
}

export function useUnblockUser(): RouteMutation<'unblockUser'> {
  return useRouteMutation('unblockUser', BLOCK_TOPICS);
}

/** A flag may also block the author of the flagged text. */
export function useCreateFlag(): RouteMutation<'createFlag'> {
  return useRouteMutation('createFlag', BLOCK_TOPICS);
}
