import { supportRoutes } from '@crewfolk/contract/support';
import { threads } from './chat/resource';

export const openSupportThread = threads.defineMutation(supportRoutes.openThread);
export const createReport = threads.defineMutation(supportRoutes.createReport);
