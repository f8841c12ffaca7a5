import {useStore} from 'zustand';
import type {AccountStatus} from '../Domain/accountStatus';
import {useSession} from './useSession';

/** The device's copy of the server's number and last digest. */
export function useAccountStatus(): AccountStatus {
  return useStore(useSession().sync.state, state => state.account);
}
