import { getTextContent } from './screen';

function isControl({ type, props }) {
  const isHostElement = typeof type === 'string';
  return isHostElement && (type === 'TextInput' || Boolean(props.onClick ?? props.onPress));
}

function describeControl(element) {
  const { role, accessibilityRole, accessibilityLabel, 'aria-label': ariaLabel } = element.props;
  return {
    role: role ?? accessibilityRole ?? (element.type === 'TextInput' ? 'textbox' : undefined),
    name: ariaLabel ?? accessibilityLabel ?? getTextContent(element),
  };
}

/** Returns the `{ role, name }` of each control under `root` that lacks either. */
export function listUnlabelledControls(root) {
  return (
    root
      .findAll(isControl)
      .map(describeControl)
      // An icon's glyph is text, but not a name.
      .filter(({ role, name }) => !role || typeof name !== 'string' || !/[\p{L}\d]/u.test(name))
  );
}
