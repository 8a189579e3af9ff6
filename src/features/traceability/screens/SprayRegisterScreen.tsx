import { useState } from 'react';

import { IconButton, Screen, SegmentedControl, useHeaderSearch } from '@/components';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { useTranslate } from '@/core/i18n';

import { ProductList } from '../products/ProductList';
import { CopperList } from '../sprays/CopperList';
import { REGISTER_VIEWS } from '../sprays/register-views';
import { SprayList } from '../sprays/SprayList';

export function SprayRegisterScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const params = useRouteParams<'SprayRegister'>();
  const [view, setView] = useState(
    REGISTER_VIEWS.find((name) => name === params.view) ?? 'records',
  );
  const search = useHeaderSearch(t('actions.search'));
  const [plotId, setPlotId] = useState(params.plotId ?? null);
  const listProps = { search: search.text, onClearSearch: search.clear };

  const addButton =
    view === 'products' ? (
      navigation.canNavigate('ProductForm') && (
        <IconButton
          variant="primary"
          icon="add"
          label={t('products.add')}
          onPress={() => navigation.navigate('ProductForm')}
        />
      )
    ) : (
      <IconButton
        variant="primary"
        icon="add"
        label={t('sprays.new')}
        onPress={() => navigation.navigate('SprayForm', { plotId: plotId ?? undefined })}
      />
    );

  return (
    <Screen
      title={t('sprays.title')}
      actions={
        <>
          {search.button}
          {addButton}
        </>
      }
      toolbar={
        <>
          <SegmentedControl<typeof view>
            options={REGISTER_VIEWS.map((value) => ({ value, label: t(`sprays.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {search.field}
        </>
      }
    >
      {view === 'records' && <SprayList {...listProps} plotId={plotId} onChangePlot={setPlotId} />}
      {view === 'copper' && <CopperList {...listProps} />}
      {view === 'products' && <ProductList {...listProps} />}
    </Screen>
  );
}
