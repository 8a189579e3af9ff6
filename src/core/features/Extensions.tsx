import type { ExtensionPoints } from './registry';
import { useExtensions } from './use-features';

interface ExtensionsProps<Point extends keyof ExtensionPoints> {
  point: Point;
  props: ExtensionPoints[Point];
}

/** Renders what other features contribute to `point`. */
export function Extensions<Point extends keyof ExtensionPoints>({
  point,
  props,
}: ExtensionsProps<Point>) {
  return useExtensions(point).map((Component, index) => <Component key={index} {...props} />);
}
