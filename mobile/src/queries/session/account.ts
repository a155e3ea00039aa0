import { Resource } from '@/api/resource';
import { clearSession } from '@/store/sessionStore';
import { accountRoutes } from '@crewfolk/contract/account';
import { authRoutes } from '@crewfolk/contract/auth';
import { setCurrentUser, startSession } from './session';

const account = new Resource();

export const useSignInMethods = account.defineQuery(authRoutes.getMethods);
export const useSignInAddress = account.defineQuery(authRoutes.getAddress);

export const verifyCode = account.defineMutation(authRoutes.verifyCode, { onSuccess: startSession });
export const signOutOtherDevices = account.defineMutation(authRoutes.signOutOthers);
export const requestAccountDeletion = account.defineMutation(accountRoutes.requestDeletion, {
  onSuccess: clearSession,
});
export const cancelAccountDeletion = account.defineMutation(accountRoutes.cancelDeletion, {
  onSuccess: setCurrentUser,
});
