import {useStore} from 'zustand';
import type {AccountStatus} from '../Domain/accountStatus';
import {useSession} from './useSession';

/** The server's verified number and last digest, as of the latest pull. */
export function useAccountStatus(): AccountStatus {
  return useStore(useSession().sync.state, state => state.account);
}
