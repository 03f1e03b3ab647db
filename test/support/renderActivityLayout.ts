import * as modifiers from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout } from 'expo-widgets';

import type { SnapshotGlucose } from '@/domain/snapshot';
import { GlucoseActivityLayout } from '@/platform/liveActivity/glucoseActivityLayout.adapter';

jest.mock('@expo/ui/swift-ui', () => ({}));

export interface LayoutNode {
  type: string;
  props: { children?: unknown; date?: Date; modifiers?: Record<string, unknown>[] };
}

/** The components of the layout that the native renderer of expo-widgets supports. */
const COMPONENT_NAMES = 'Circle HStack Image Rectangle Spacer Text VStack ZStack'.split(' ');

/**
 * Evaluates the layout as the widget extension does: from the source text that Babel produced, with
 * no access to its module. A reference to any other identifier throws.
 */
export function renderActivityLayout(glucose: SnapshotGlucose, isStale: boolean) {
  const createNode = (type: string, props: LayoutNode['props']) => ({ type, props });
  const scope = {
    ...modifiers,
    ...Object.fromEntries(COMPONENT_NAMES.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
    _jsxDEV: createNode,
    _jsxFileName: 'widget',
  };
  const createLayout = new Function(...Object.keys(scope), `return (${GlucoseActivityLayout});`);
  const layout: Record<keyof LiveActivityLayout, LayoutNode> = createLayout(
    ...Object.values(scope),
  )(glucose, { colorScheme: 'light', isStale });
  return layout;
}

/** `node` and all its descendants. */
export function listNodes(node: unknown): LayoutNode[] {
  if (Array.isArray(node)) return node.flatMap(listNodes);
  if (typeof node !== 'object' || node === null) return [];
  return [node as LayoutNode, ...listNodes((node as LayoutNode).props.children)];
}

export function listTexts(node: unknown): string[] {
  return listNodes(node)
    .map(({ props }) => props.children)
    .filter((children) => typeof children === 'string');
}
