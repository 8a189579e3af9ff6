import { Notice } from '@/components';
import type { Company } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { useCompany } from '@/core/session';

function findMissingModule({ role, modules }: Company) {
  if (role === 'driver' && !modules.includes('transport')) {
    return 'transport';
  }
  return role === 'web' && !modules.includes('website') ? 'website' : undefined;
}

/** Tells a member whose only module is disabled why its screens are missing. */
export function DisabledModuleNotice() {
  const t = useTranslate();
  const company = useCompany();
  const module = findMissingModule(company);
  return (
    module && (
      <Notice
        color="warning"
        icon="pause-circle-outline"
        title={t(`settings.moduleOff.${module}.title`)}
        message={t(`settings.moduleOff.${module}.message`, { name: company.name })}
      />
    )
  );
}
