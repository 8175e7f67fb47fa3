import { useAccount } from './useAccount';
import { useServices } from './useServices';
import { deleteAccount } from '../services/accountDeletion';
import { shareAccountData } from '../services/accountExport';
import { signOutOfDevice } from '../services/signOut';
import { signOutOtherDevices } from '../types/api/sdk.gen';

interface AccountActions {
  signOut(): Promise<void>;
  signOutOtherDevices(): Promise<unknown>;
  deleteAccount(): Promise<void>;
  shareAccountData(): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const account = useAccount();
  const { session } = useServices();
  return {
    signOut: () => signOutOfDevice(account, session),
    signOutOtherDevices,
    deleteAccount: () => deleteAccount(account, session),
    shareAccountData: () => shareAccountData(account),
  };
}
