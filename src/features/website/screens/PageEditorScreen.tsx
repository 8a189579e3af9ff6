import { FormLoader } from '@/components';
import { useRouteParams } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useRecord } from '@/core/queries';

import { PageEditor } from '../components/PageEditor';
import { useUnsavedEditsStore } from '../unsaved-edits.store';
import { pageQuery } from '../website.api';

export function NewPageScreen() {
  const areEditsLoaded = useUnsavedEditsStore((state) => state.isLoaded);
  return areEditsLoaded && <PageEditor />;
}

export function PageEditorScreen() {
  const t = useTranslate();
  const { pageId } = useRouteParams<'PageEditor'>();
  const result = useRecord(pageQuery, pageId);
  const areEditsLoaded = useUnsavedEditsStore((state) => state.isLoaded);
  return (
    <FormLoader key={pageId} title={t('pages.editPage')} result={result}>
      {(page) => areEditsLoaded && <PageEditor loadedPage={page} />}
    </FormLoader>
  );
}
