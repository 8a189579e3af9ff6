import { useState } from 'react';

import {
  Badge,
  Button,
  FieldMessage,
  Notice,
  OfflineNotice,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  SectionTitle,
} from '@/components';
import { type Lot, OriginFact, publishLot, unpublishLot } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { useRecord } from '@/core/queries';
import { requestConfirmation } from '@/store';

import { RecordScreen } from '../components/RecordScreen';
import { lotQuery } from '../lots/lots.api';
import { QrCodeCard } from '../origin/QrCodeCard';
import { useCanPublish } from '../origin/use-can-publish';

const ALL_FACTS = Object.values(OriginFact);
const DEFAULT_FACTS: OriginFact[] = ['plot', 'variety', 'harvest_date'];

export function LotOriginScreen() {
  const t = useTranslate();
  const canPublish = useCanPublish();
  const result = useRecord(lotQuery, useRouteParams<'LotOrigin'>().lotId);
  return (
    <RecordScreen title={t('origin.title')} result={result}>
      {(lot) => (
        <Screen
          title={t('origin.title')}
          subtitle={lot.code}
          actions={
            lot.publicUrl !== null && <Badge hasDot color="success" label={t('origin.published')} />
          }
        >
          {canPublish ? (
            <OriginEditor lot={lot} />
          ) : (
            <ScrollContent>
              <OriginHeader lot={lot} />
            </ScrollContent>
          )}
        </Screen>
      )}
    </RecordScreen>
  );
}

function OriginHeader({ lot }: { lot: Lot }) {
  const t = useTranslate();
  return lot.publicUrl === null ? (
    <Notice
      color="primary"
      icon="qr-code-outline"
      title={t('origin.unpublished')}
      message={t('origin.explanation')}
    />
  ) : (
    <QrCodeCard lot={lot} url={lot.publicUrl} />
  );
}

function OriginEditor({ lot }: { lot: Lot }) {
  const t = useTranslate();
  const [editedFacts, setEditedFacts] = useState<OriginFact[] | null>(null);
  const facts = editedFacts ?? lot.publishedFacts ?? DEFAULT_FACTS;
  const publish = useOnlineAction(() => publishLot(lot.id, { facts }), {
    topics: ['lot'],
    message: t('origin.publishedMessage'),
  });
  const unpublish = useOnlineAction(() => unpublishLot(lot.id), {
    topics: ['lot'],
    message: t('origin.unpublishedMessage'),
  });
  const isPublished = lot.publicUrl !== null;
  const hasChanges = ALL_FACTS.some(
    (fact) => facts.includes(fact) !== Boolean(lot.publishedFacts?.includes(fact)),
  );

  const confirmUnpublishing = async () => {
    if (
      await requestConfirmation({
        title: t('origin.unpublishTitle'),
        message: t('origin.unpublishMessage'),
        confirmLabel: t('origin.unpublish'),
        isDestructive: true,
      })
    ) {
      await unpublish.run();
    }
  };

  return (
    <>
      <ScrollContent>
        <OriginHeader lot={lot} />
        <SectionTitle title={t('fields.lot.publishedFacts')} />
        <RowGroup>
          {ALL_FACTS.map((fact) => (
            <Row
              key={fact}
              title={t(`values.lot.publishedFacts.${fact}`)}
              isMultiple
              isSelected={facts.includes(fact)}
              onPress={() =>
                setEditedFacts(
                  facts.includes(fact) ? facts.filter((other) => other !== fact) : [...facts, fact],
                )
              }
            />
          ))}
        </RowGroup>
        <FieldMessage
          error={facts.length === 0 ? t('origin.factRequired') : undefined}
          hint={t('origin.privacy')}
        />
      </ScrollContent>
      <ScreenFooter>
        <OfflineNotice />
        {isPublished && !hasChanges ? (
          <Button
            variant="destructive"
            label={t('origin.unpublish')}
            isBusy={unpublish.isRunning}
            isDisabled={unpublish.isOffline}
            onPress={confirmUnpublishing}
          />
        ) : (
          <Button
            icon="globe-outline"
            label={t(isPublished ? 'origin.publishChanges' : 'origin.publish')}
            isBusy={publish.isRunning}
            isDisabled={publish.isOffline || facts.length === 0}
            onPress={() => publish.run()}
          />
        )}
      </ScreenFooter>
    </>
  );
}
