import { useState } from 'react';

import { Notice, QueryView, Screen, ScrollContent, SegmentedControl, Skeleton } from '@/components';
import type { Plot } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';
import { PlotLoader, WeatherCredit, WeatherStatusNotice } from '@/features/vineyard';

import { ADVICE_TOPICS, type AdviceTopic } from '../advice-topics';
import { adviceQuery } from '../agronomy.api';
import { RiskList } from '../components/RiskList';
import { SprayWindowList } from '../components/SprayWindowList';
import { WaterDetails } from '../components/WaterDetails';

const TOPIC_DETAILS = { risks: RiskList, spraying: SprayWindowList, water: WaterDetails };

export function PlotAdviceScreen() {
  const t = useTranslate();
  return <PlotLoader title={t('advice.title')}>{(plot) => <Advice plot={plot} />}</PlotLoader>;
}

function Advice({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const params = useRouteParams<'PlotAdvice'>();
  const [topic, setTopic] = useState(ADVICE_TOPICS.find((id) => id === params.topic) ?? 'risks');
  const result = useValueQuery(adviceQuery, plot.id);
  const Details = TOPIC_DETAILS[topic];

  return (
    <Screen
      title={t('advice.title')}
      subtitle={plot.name}
      toolbar={
        <SegmentedControl<AdviceTopic>
          options={ADVICE_TOPICS.map((value) => ({ value, label: t(`advice.topics.${value}`) }))}
          value={topic}
          onChange={setTopic}
        />
      }
    >
      <ScrollContent key={topic} onRefresh={result.refetch}>
        <QueryView
          result={result}
          skeleton={<Skeleton blockHeights={[180, 120, 120]} rowCount={0} />}
        >
          {(advice) => (
            <>
              <WeatherStatusNotice weather={advice} />
              <Details plot={plot} advice={advice} />
              <Notice
                color="textMuted"
                icon="information-circle-outline"
                message={t('advice.disclaimer')}
              />
              <WeatherCredit />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
