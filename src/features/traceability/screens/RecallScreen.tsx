import { useState } from 'react';

import {
  EmptyState,
  FiguresCard,
  IconButton,
  RecordList,
  Screen,
  ScrollContent,
} from '@/components';
import type { GetRecallParams, Recall, RecalledLot } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { type QueryResult, useRecord, useValueQuery } from '@/core/queries';
import { useSharePdf } from '@/features/reports';
import { formatLoad } from '@/features/transport';
import { plotQuery } from '@/features/vineyard';

import { RECALL_ICON } from '../appearance';
import { LotRow } from '../lots/LotRow';
import { recallQuery } from '../lots/lots.api';
import { productQuery } from '../products/products.api';
import { buildRecallDocument } from '../recall/recall-document';
import { describeBound, describeTreatments } from '../recall/recall-text';
import { RecalledCustomerRow } from '../recall/RecalledCustomerRow';
import { RecallFilterBar } from '../recall/RecallFilterBar';

export function RecallScreen() {
  const t = useTranslate();
  const { productId, plotId } = useRouteParams<'Recall'>();
  const [filter, setFilter] = useState<GetRecallParams>({ productId, plotId });
  const hasSubject = Boolean(filter.productId ?? filter.plotId);
  const result = useValueQuery(recallQuery, filter, { isEnabled: hasSubject });
  const recall = result.data;

  return (
    <Screen
      title={t('recall.title')}
      actions={
        recall && recall.lots.length > 0 && <ShareRecallButton recall={recall} filter={filter} />
      }
      toolbar={<RecallFilterBar filter={filter} onChange={setFilter} />}
    >
      {hasSubject ? (
        <RecallList result={result} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={RECALL_ICON}
            color="ripening"
            title={t('recall.startTitle')}
            message={t('recall.startMessage')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

function RecallList({ result }: { result: QueryResult<Recall> }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const recall = result.data;
  const items = recall && [
    ...(recall.customers ?? []),
    ...recall.lots.map((item) => ({ ...item, id: item.lot.id })),
  ];
  const describeLot = (item: RecalledLot) => {
    const destinations = item.shipments
      ?.filter(({ kind, status }) => kind === 'delivery' && status !== 'failed')
      .map(({ customer, address }) => customer?.name ?? address);
    return (
      joinDetails(describeTreatments(item, t, formatter), ...new Set(destinations)) ||
      item.lot.variety
    );
  };

  return (
    <RecordList
      result={result}
      items={items}
      getSection={(item) => ({ title: t('lot' in item ? 'lots.title' : 'recall.customers') })}
      header={recall && recall.lots.length > 0 && <RecallSummary recall={recall} />}
      renderItem={(item) =>
        'lot' in item ? (
          <LotRow lot={item.lot} details={describeLot(item)} />
        ) : (
          <RecalledCustomerRow customer={item} />
        )
      }
      emptyState={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('recall.noneTitle')}
          message={t('recall.noneMessage')}
        />
      }
    />
  );
}

function RecallSummary({ recall: { lots, customers, weightKg } }: { recall: Recall }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const buildCount = (subject: 'lots' | 'plots' | 'customers', count: number) => ({
    label: t(`recall.counts.${subject}`, { count }),
    value: formatter.formatNumber(count),
  });
  return (
    <FiguresCard
      headline={{
        label: t('recall.affected'),
        value: formatLoad(formatter, weightKg),
        caption: customers?.length === 0 ? t('recall.noCustomers') : undefined,
      }}
      figures={[
        buildCount('lots', lots.length),
        buildCount('plots', new Set(lots.map(({ lot }) => lot.plotId)).size),
        ...(customers ? [buildCount('customers', customers.length)] : []),
      ]}
    />
  );
}

function ShareRecallButton({ recall, filter }: { recall: Recall; filter: GetRecallParams }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { sharePdf, isSharing } = useSharePdf();
  const criteria = joinDetails(
    useRecord(productQuery, filter.productId).data?.name,
    useRecord(plotQuery, filter.plotId).data?.name,
    describeBound('from', filter, t, formatter),
    describeBound('to', filter, t, formatter),
  );
  return (
    <IconButton
      icon="share-outline"
      label={t('trace.sharePdf')}
      isBusy={isSharing}
      onPress={() => sharePdf(buildRecallDocument(recall, criteria))}
    />
  );
}
