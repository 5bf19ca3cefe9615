import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

/** Every pressable view receives `onClick`; a pressable Text keeps its `onPress`. */
function isControl({ type, props }) {
  return type === 'TextInput' || Boolean(props.onClick ?? props.onPress);
}

function getRole({ type, props }) {
  return props.role ?? props.accessibilityRole ?? (type === 'TextInput' ? 'textbox' : undefined);
}

/** Skips hidden descendants, so the glyph of an icon is not a name. */
function getAccessibleName(node) {
  if (typeof node === 'string') return node;
  if (isHiddenFromAccessibility(node)) return '';
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return label ?? node.children.map(getAccessibleName).join('').trim();
}

/** Returns the controls that a screen reader reaches and that lack a role or a name. */
export function findUnlabelledControls() {
  return screen.container
    .queryAll((element) => isControl(element) && !isHiddenFromAccessibility(element))
    .map((element) => ({ role: getRole(element), name: getAccessibleName(element) }))
    .filter(({ role, name }) => !role || !name);
}

/** Returns the names of the reachable controls inside containers such as a `menu` or `tablist`. */
export function listControlNames(containerRole) {
  return screen.container
    .queryAll(
      (element) => getRole(element) === containerRole && !isHiddenFromAccessibility(element),
    )
    .flatMap((container) => container.queryAll(isControl))
    .map(getAccessibleName);
}
