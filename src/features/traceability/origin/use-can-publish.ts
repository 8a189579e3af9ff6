import { useCompany } from '@/core/session';

export function useCanPublish(): boolean {
  const { permissions } = useCompany();
  return permissions.includes('manage_vineyard') && permissions.includes('manage_website');
}
