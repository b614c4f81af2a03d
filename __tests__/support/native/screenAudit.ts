import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'tab'];
/** React Native's types accept these props on the host component, and its code ignores them. */
const UNMAPPED_PROPS = {
  RCTSwitch: ['aria-label'],
  Text: ['aria-live'],
  View: ['aria-modal'],
};

function isHostElement(element) {
  return typeof element.type === 'string';
}

function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

function getHostParent({ parent }) {
  return !parent || isHostElement(parent) ? parent : getHostParent(parent);
}

function getHostChildren(element) {
  return element.children
    .filter(child => typeof child !== 'string')
    .flatMap(child => (isHostElement(child) ? [child] : getHostChildren(child)));
}

function getName(element) {
  if (typeof element === 'string') return element;
  const { 'aria-label': ariaLabel, accessibilityLabel } = element.props;
  return ariaLabel ?? accessibilityLabel ?? element.children.map(getName).join('');
}

/** A lower bound, since the test renderer does no layout. */
function getMinHeight(element) {
  const { height = 0, minHeight = 0, lineHeight = 0, flexDirection } = getStyle(element);
  const contentHeight = getHostChildren(element)
    .filter(child => getStyle(child).position !== 'absolute')
    .map(getMinHeight)
    .reduce((total, next) => (flexDirection === 'row' ? Math.max(total, next) : total + next), 0);
  return Math.max(...[height, minHeight, lineHeight, contentHeight].filter(Number.isFinite));
}

function isInRow(element) {
  return getStyle(getHostParent(element)).flexDirection === 'row';
}

function isFillingColumn(element) {
  return getStyle(element).flexBasis === '0%' && !isInRow(element);
}

function getTargetHeight(element) {
  return getMinHeight(isFillingColumn(element) ? getHostParent(element) : element);
}

function isSizedByContent(element) {
  const { height, aspectRatio, flex, flexGrow, position } = getStyle(element);
  if (height || aspectRatio || flex || flexGrow || position === 'absolute') return false;
  return !isInRow(element);
}

function isPressable({ props }) {
  return props.accessible && props.onClick !== undefined;
}

function isControl(element) {
  return isPressable(element) || element.type === 'TextInput';
}

const DEFECT_CHECKS = {
  'no role': element => isPressable(element) && !CONTROL_ROLES.includes(element.props.role),
  'no name': element => (isControl(element) || element.type === 'RCTSwitch') && !getName(element),
  'target too low': element => isControl(element) && getTargetHeight(element) < MIN_TARGET_SIZE,
  'target too narrow': element => isControl(element) && getStyle(element).width < MIN_TARGET_SIZE,
  'unmapped aria prop': ({ type, props }) => UNMAPPED_PROPS[type]?.some(name => name in props),
  'unapplied className': ({ props }) => Boolean(props.className),
  // Yoga gives such a view no height, whereas a browser sizes it to its content.
  'flex-1 in a content-sized column': element =>
    isFillingColumn(element) && isSizedByContent(getHostParent(element)),
};

/** One line for each defect of the visible native views. */
export function listScreenDefects() {
  return screen.UNSAFE_root.findAll(isHostElement).flatMap(element =>
    Object.entries(DEFECT_CHECKS)
      .filter(([, hasDefect]) => hasDefect(element) && !isHiddenFromAccessibility(element))
      .map(([defect]) => `${defect}: ${element.type} "${getName(element)}"`),
  );
}
