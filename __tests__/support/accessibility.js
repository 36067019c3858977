import {isHiddenFromAccessibility} from '@testing-library/react-native';

function isControl(element) {
  const {type, props} = element;
  if (typeof type !== 'string' || props.accessible === false) {
    return false;
  }
  const isInteractive =
    type === 'TextInput' ||
    type.endsWith('Switch') ||
    Boolean(props.onClick ?? props.onPress);
  return isInteractive && !isHiddenFromAccessibility(element);
}

function getTextContent(node) {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('');
}

function getRole({type, props}) {
  return type === 'TextInput'
    ? 'textbox'
    : props.role ?? props.accessibilityRole;
}

function getName(element) {
  const {props} = element;
  const name =
    props['aria-label'] ??
    props.accessibilityLabel ??
    props['aria-labelledby'] ??
    getTextContent(element);
  // Icon fonts use private-use code points, which a screen reader cannot speak.
  return name.replace(/\p{Private_Use}/gu, '').trim();
}

/** Describe each control under `root` that has no role or no accessible name. */
export function findUnlabelledControls(root) {
  return root
    .findAll(isControl)
    .filter(control => !getRole(control) || !getName(control))
    .map(
      control =>
        `<${control.type}> role=${getRole(control)} name="${getName(
          control,
        )}" testID=${control.props.testID}`,
    );
}
