import type { Task } from '@/core/api';
import type { FeatureManifest } from '@/core/features';

import { PlotTasks } from './components/PlotTasks';
import { AddTaskAction, TasksTile } from './components/TasksDashboard';
import { translations } from './locales';
import { TaskDetailScreen } from './screens/TaskDetailScreen';
import { TaskFormScreen } from './screens/TaskFormScreen';
import { TaskListScreen } from './screens/TaskListScreen';

export { currentTasksQuery, taskMutations, taskQuery } from './tasks.api';

declare module '@/core/features/registry' {
  interface Translations {
    tasks: typeof translations.en;
  }
  interface AppRoutes {
    Tasks: { plotId?: string } | undefined;
    TaskDetail: { taskId: string };
    /** Without `taskId`, the other parameters prefill a new task. */
    TaskForm:
      | ({ taskId?: string } & Partial<
          Pick<Task, 'type' | 'title' | 'plotId' | 'deviceId' | 'dueDate' | 'note'>
        >)
      | undefined;
  }
  interface ExtensionPoints {
    /** A section at the end of the task's detail screen. */
    taskDetail: { task: Task };
  }
}

const permission = 'use_tasks';

export const tasksFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'Tasks',
      component: TaskListScreen,
      path: 'tasks',
      permission,
      menu: { labelKey: 'tasks.title', icon: 'checkbox-outline', group: 'field', order: 110 },
      tab: { labelKey: 'tasks.title', rank: 50, order: 40 },
    },
    { name: 'TaskForm', component: TaskFormScreen, path: 'tasks/form', permission },
    { name: 'TaskDetail', component: TaskDetailScreen, path: 'tasks/:taskId', permission },
  ],
  extensions: [
    { point: 'plotDetail', order: 30, permission, component: PlotTasks },
    { point: 'dashboardTile', order: 20, permission, component: TasksTile },
    { point: 'dashboardAction', order: 10, permission, component: AddTaskAction },
  ],
  entities: {
    task: {
      icon: 'checkbox-outline',
      color: 'primary',
      getRoute: (taskId) => ['TaskDetail', { taskId }],
    },
  },
};
