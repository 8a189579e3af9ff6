import { type ComponentType, useMemo } from 'react';

import { useSelectedCompany, useUser } from '@/store';

import {
  type AppStage,
  type EntityPresentation,
  type ScreenDefinition,
  useFeatures,
} from './manifest';
import type { ExtensionPoints } from './registry';
import type { EntityKind, Permission } from '../api';

function isPermitted(item: { permission?: Permission }, permissions: Permission[] = []): boolean {
  return !item.permission || permissions.includes(item.permission);
}

export function useAppStage(): AppStage {
  const user = useUser();
  const company = useSelectedCompany();
  if (!user) {
    return 'signedOut';
  }
  if (!user.displayName) {
    return 'needsName';
  }
  return company ? 'inCompany' : 'needsCompany';
}

/** Returns the screens that the current stage, role and modules allow. */
export function useAvailableScreens(): ScreenDefinition[] {
  const features = useFeatures();
  const stage = useAppStage();
  const permissions = useSelectedCompany()?.permissions;
  return useMemo(
    () =>
      features
        .flatMap((feature) => feature.screens)
        .filter(
          (screen) =>
            (screen.stages ?? ['inCompany']).includes(stage) && isPermitted(screen, permissions),
        ),
    [features, stage, permissions],
  );
}

/** Returns the permitted components of an extension point, in order. */
export function useExtensions<Point extends keyof ExtensionPoints>(
  point: Point,
): ComponentType<ExtensionPoints[Point]>[] {
  const features = useFeatures();
  const permissions = useSelectedCompany()?.permissions;
  return useMemo(
    () =>
      features
        .flatMap((feature) => feature.extensions ?? [])
        .filter((extension) => extension.point === point && isPermitted(extension, permissions))
        .sort((left, right) => left.order - right.order)
        .map((extension) => extension.component as ComponentType<ExtensionPoints[Point]>),
    [features, point, permissions],
  );
}

const DEFAULT_PRESENTATION: EntityPresentation = {
  icon: 'document-text-outline',
  color: 'textMuted',
};

export function useEntityPresentation(entity: EntityKind): EntityPresentation {
  return (
    useFeatures()
      .map((feature) => feature.entities?.[entity])
      .find(Boolean) ?? DEFAULT_PRESENTATION
  );
}
