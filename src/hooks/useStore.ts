import {useDispatch, useSelector} from 'react-redux';
import type {Home, User} from '@lutong/contract';
import type {StoreDispatch} from '../store/createAppStore';
import type {RootState} from '../store/rootReducer';
import {HOME_CACHE_KEY} from '../store/savedResponses';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<RootState>();

export function useIsOnline(): boolean {
  return useStoreSelector(state => state.runtime.isOnline);
}

export function useCurrentUser(): User | null {
  return useStoreSelector(state => state.session.user);
}

/** Home's last response, without a request. The Home tab keeps it current. */
export function useSavedHome(): Home | undefined {
  return useStoreSelector(
    state => state.savedResponses[HOME_CACHE_KEY]?.data as Home | undefined,
  );
}
