import { Platform } from 'react-native';

const isControl = ({ type, props }) => type === 'TextInput' || props.onClick !== undefined;

function listNodes(node, ancestors = []) {
  const children = node.children ?? [];
  return [
    { node, ancestors },
    ...children.flatMap((child) => listNodes(child, [...ancestors, node])),
  ];
}

/** Describes what a browser would accept in `tree`, a test renderer's JSON, and a phone would not. */
export function listViolations(tree) {
  const nodes = [tree].flat().flatMap((root) => listNodes(root));
  const violations = nodes.flatMap(({ node, ancestors }) => {
    if (typeof node === 'string')
      return ancestors.at(-1)?.type === 'Text' ? [] : `"${node}" is outside a Text`;
    // VoiceOver treats an accessible view as one element, and cannot reach a control inside it.
    return isControl(node) && ancestors.some(({ props }) => props.accessible)
      ? `control "${node.props.accessibilityLabel}" is inside an accessible view`
      : [];
  });
  const modalCount = nodes.filter(({ node }) => node.type === 'Modal').length;
  if (Platform.OS === 'ios' && modalCount > 1)
    violations.push(`${modalCount} modals are presented`);
  return violations;
}
