import { ActionMenuItem, Button, type ImportActionProps } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { usePermission } from '@/store';

import { IMPORTS } from './import-resources';

export function ImportControl({ resource, variant }: ImportActionProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  if (!usePermission(IMPORTS[resource].permission)) {
    return null;
  }
  const control = {
    icon: 'document-outline',
    label: t('imports.fromFile'),
    onPress: () => navigation.navigate('Import', { resource }),
  } as const;
  return variant === 'button' ? (
    <Button variant="secondary" {...control} />
  ) : (
    <ActionMenuItem {...control} />
  );
}
