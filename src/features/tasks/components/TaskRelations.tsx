import { useState } from 'react';

import { Avatar, OptionSheet, Row, RowGroup } from '@/components';
import type { Task } from '@/core/api';
import { useAppNavigation, useEntityPresentation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';
import { plotQuery, PlotThumbnail } from '@/features/vineyard';

import { useAssigneeOptions } from '../hooks/use-assignee-options';
import { isOpen } from '../task-status';
import { taskMutations } from '../tasks.api';

export function TaskRelations({ task }: { task: Task }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const plot = useRecord(plotQuery, task.plotId).data;
  return (
    <RowGroup>
      {plot && (
        <Row
          leading={<PlotThumbnail plot={plot} size={40} />}
          title={plot.name}
          subtitle={t('fields.task.plotId')}
          onPress={() => navigation.navigate('PlotDetail', { plotId: plot.id })}
        />
      )}
      {task.deviceId !== null && <DeviceRow deviceId={task.deviceId} />}
      <AssigneeRow task={task} />
    </RowGroup>
  );
}

function DeviceRow({ deviceId }: { deviceId: string }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { icon, color, getRoute } = useEntityPresentation('device');
  return (
    <Row
      icon={icon}
      iconColor={color}
      title={t('tasks.openDevice')}
      onPress={getRoute && (() => navigation.navigate(...getRoute(deviceId)))}
    />
  );
}

/** Reassigns an open task without its form. */
function AssigneeRow({ task }: { task: Task }) {
  const t = useTranslate();
  const updateTask = useWrite(taskMutations.update);
  const [isChoosing, setIsChoosing] = useState(false);
  const options = useAssigneeOptions(task.assigneeId);
  const name = options.find(({ value }) => value === task.assigneeId)?.label;

  const assignTask = (assigneeId: string | null) => {
    if (assigneeId !== task.assigneeId) {
      void updateTask.enqueue({
        recordId: task.id,
        label: task.title,
        input: { assigneeId },
        message: t('tasks.saved'),
      });
    }
  };

  return (
    <>
      <Row
        icon="person-outline"
        iconColor="textMuted"
        leading={name === undefined ? undefined : <Avatar name={name} />}
        title={name ?? t('tasks.unassigned')}
        subtitle={t('fields.task.assigneeId')}
        onPress={isOpen(task) ? () => setIsChoosing(true) : undefined}
      />
      <OptionSheet<string | null>
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('fields.task.assigneeId')}
        options={[{ value: null, label: t('tasks.unassigned') }, ...options]}
        selectedValues={[task.assigneeId]}
        onSelect={assignTask}
      />
    </>
  );
}
