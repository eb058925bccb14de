// Mistakes that a browser tolerates and a phone does not.
import { screen } from '@testing-library/react-native';

// An icon whose name is not in the font is drawn as this character.
const MISSING_GLYPH = '?';

const SWITCH_TYPES = ['RCTSwitch', 'AndroidSwitch'];

const isHostElement = (element) => typeof element.type === 'string';

const isControl = ({ type, props }) =>
  ['TextInput', ...SWITCH_TYPES].includes(type) || Boolean(props.accessible && props.onClick);

const listHostDescendants = (element) =>
  element.findAll((descendant) => descendant !== element && isHostElement(descendant));

const listStrings = (element) =>
  element.children.flatMap((child) => {
    if (typeof child === 'string') return [child];
    return isHostElement(child) ? [] : listStrings(child);
  });

const describeElement = (element) =>
  element.props.accessibilityLabel ?? listHostDescendants(element).flatMap(listStrings).join(' ');

const findProblem = (element) => {
  const strings = listStrings(element);
  if (element.type !== 'Text' && strings.length > 0) return `"${strings}" is outside <Text>`;
  if (element.props['aria-hidden'] && strings.includes(MISSING_GLYPH))
    return 'An icon name is not in Ionicons';
  // VoiceOver treats an accessible view as one element and cannot focus its children.
  if (element.props.accessible && listHostDescendants(element).some(isControl))
    return `"${describeElement(element)}" is accessible and contains another control`;
  if (SWITCH_TYPES.includes(element.type) && !element.props.accessibilityLabel)
    return 'A Switch has no accessibilityLabel';
  return null;
};

export const listNativeTreeProblems = () =>
  listHostDescendants(screen.UNSAFE_root).map(findProblem).filter(Boolean);
