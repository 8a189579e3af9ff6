import type { Task } from '@/core/api';
import type { FeatureManifest } from '@/core/features';

import { PlotTasks } from './components/PlotTasks';
import { AddTaskAction, TasksTile } from './components/TasksDashboard';
import type { HarvestCheckProps } from './hooks/use-task-status';
import { translations } from './locales';
import { TaskDetailScreen } from './screens/TaskDetailScreen';
import { TaskFormScreen } from './screens/TaskFormScreen';
import { TaskListScreen } from './screens/TaskListScreen';
import type { TaskFieldsProps } from './tasks.schema';

export type { HarvestCheckProps } from './hooks/use-task-status';
export { getHarvestDate, isOpen } from './task-status';
export { currentTasksQuery, taskMutations, taskQuery } from './tasks.api';
export { buildDoseFields, type TaskFieldsProps } from './tasks.schema';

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
    /** A `Notice` at the top of the task's detail screen. */
    taskNotice: { task: Task };
    /** A line in the task's row. It must not run a query per task. */
    taskWarning: { task: Task };
    /** Fields of the task form that depend on the task's type. */
    taskFields: TaskFieldsProps;
    /** Mounted before a harvest task changes its status, until it calls one of its callbacks. */
    harvestCheck: HarvestCheckProps;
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
