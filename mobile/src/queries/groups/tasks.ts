import { updateCachedItems } from '@/api/queryClient';
import { Resource } from '@/api/resource';
import { TASK_STATUSES, taskRoutes } from '@crewfolk/contract/tasks';
import { groups } from './groups';

const tasks = new Resource({
  isLive: true,
  changesOn: ['task:updated', 'task:deleted'],
  dependsOn: [groups],
});

export const useTasks = tasks.definePagedQuery(taskRoutes.list, { isAvailableOffline: true });
export const useTask = tasks.defineQuery(taskRoutes.get);

export const updateTask = tasks.defineMutation(taskRoutes.update, {
  applyOptimistically: ({ id, taskId, ...changes }) =>
    updateCachedItems(taskRoutes.list, { id }, (items) => {
      const changedItems = items.map((task) => (task.id === taskId ? { ...task, ...changes } : task));
      return TASK_STATUSES.flatMap((status) => changedItems.filter((task) => task.status === status));
    }),
});
export const createTask = tasks.defineCreation(taskRoutes.create, {
  updateRecord: (task, input) => updateTask({ ...input, taskId: task.id }),
});
export const deleteTask = tasks.defineMutation(taskRoutes.delete);
