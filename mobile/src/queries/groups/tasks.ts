import { assertOnline, callApi } from '@/api/client';
import { getQueryKey, invalidateRoute, queryClient } from '@/api/queryClient';
import type { Page } from '@crewfolk/contract/route';
import { TASK_STATUSES, taskRoutes, type Task, type TaskStatus } from '@crewfolk/contract/tasks';
import type { InfiniteData } from '@tanstack/react-query';

export function refetchTasks({ groupId }: { groupId: string }): void {
  invalidateRoute(taskRoutes.list, { id: groupId });
}

/** Replaces the task in the cached pages, and keeps them sorted by status. */
function replaceCachedTask(task: Task): void {
  const queryKey = getQueryKey(taskRoutes.list, { id: task.groupId });
  queryClient.setQueryData<InfiniteData<Page<Task>>>(queryKey, (data) => {
    if (!data) return data;
    const tasks = data.pages.flatMap((page) => page.items).map((item) => (item.id === task.id ? task : item));
    const sortedTasks = TASK_STATUSES.flatMap((status) => tasks.filter((item) => item.status === status));
    const pages = data.pages.map((page) => ({ ...page, items: sortedTasks.splice(0, page.items.length) }));
    return { ...data, pages };
  });
}

/** Moves the task optimistically, and moves it back if the request fails. */
export async function setTaskStatus(task: Task, status: TaskStatus): Promise<void> {
  assertOnline();
  replaceCachedTask({ ...task, status });
  try {
    await callApi(taskRoutes.update, { id: task.groupId, taskId: task.id, status });
  } catch (error) {
    replaceCachedTask(task);
    throw error;
  } finally {
    refetchTasks(task);
  }
}
