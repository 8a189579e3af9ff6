import { Row, RowGroup, SectionTitle, Text } from '@/components';
import type { Task } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { APPEARANCE } from '../appearance';
import { useTaskSprayId } from './sprays.api';
import { describeIntervals, formatDose } from '../products/product-format';
import { useProductList } from '../products/products.api';
import { isUnrecordedSpray } from '../restrictions/treatments';

export function TaskSpraying({ task }: { task: Task }) {
  return task.type === 'spraying' && <SprayingSection task={task} />;
}

function SprayingSection({ task }: { task: Task }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const products = useProductList().data;
  const sprayId = useTaskSprayId(task);
  const isMissing = task.status !== 'in_progress' && isUnrecordedSpray(task);

  return (
    <>
      <SectionTitle title={t('values.task.type.spraying')} />
      <RowGroup>
        {task.plannedProducts?.map(({ productId, dose }) => {
          const product = products?.find(({ id }) => id === productId);
          return (
            product && (
              <Row
                key={productId}
                title={product.name}
                subtitle={describeIntervals(product, t)}
                badge={
                  dose ? (
                    <Text variant="bodyStrong" color="sensor">
                      {formatDose(dose, product.doseUnit, t, formatter)}
                    </Text>
                  ) : null
                }
              />
            )
          );
        })}
        {sprayId ? (
          <Row
            icon="checkmark-done-outline"
            iconColor="success"
            title={t('sprays.openRecord')}
            onPress={() => navigation.navigate('SprayDetail', { sprayId })}
          />
        ) : (
          <Row
            icon={isMissing ? 'alert-circle-outline' : APPEARANCE.spray.icon}
            iconColor={isMissing ? 'warning' : 'primary'}
            titleColor={isMissing ? 'warning' : 'primary'}
            title={t('sprays.record')}
            subtitle={t(isMissing ? 'sprays.recordMissing' : 'sprays.recordCompletesTask')}
            onPress={() => navigation.navigate('SprayForm', { taskId: task.id })}
          />
        )}
      </RowGroup>
    </>
  );
}
