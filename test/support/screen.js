import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const WAIT_TIMEOUT_MS = Number(process.env.TEST_WAIT_TIMEOUT_MS ?? 20_000);
const POLL_INTERVAL_MS = 20;

export function getTextContent(element) {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join('');
}

/** Returns each visible text that matches `pattern`, in screen order. */
export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map(getTextContent);
}

function appendVisibleText(error) {
  error.message += `\n\nVisible text: ${listTexts(/./).join(' | ')}`;
  return error;
}

export function waitUntil(assertCondition) {
  return waitFor(assertCondition, {
    timeout: WAIT_TIMEOUT_MS,
    interval: POLL_INTERVAL_MS,
    onTimeout: appendVisibleText,
  });
}

// The getBy queries print the whole tree for each miss, which is too slow to poll.
function getOnlyElement(elements, description) {
  if (elements.length !== 1) {
    throw new Error(`expected one ${description}, found ${elements.length}`);
  }
  return elements[0];
}

export function listControls(role, name, state) {
  return screen.queryAllByRole(role, { name, ...state });
}

export function getControl(role, name, state) {
  return getOnlyElement(listControls(role, name, state), `${role} named "${name}"`);
}

export function getInput(label) {
  return getOnlyElement(screen.queryAllByLabelText(label), `input labelled "${label}"`);
}

export function expectText(text) {
  return waitUntil(() => {
    if (listTexts(text).length === 0) {
      throw new Error(`expected the text "${text}"`);
    }
  });
}

/** Also passes while the screen is loading, so call it after a positive assertion. */
export function expectNoText(text) {
  return waitUntil(() => expect(listTexts(text)).toEqual([]));
}

/** `state` is like `{ checked: true }`. */
export function expectControl(role, name, state) {
  return waitUntil(() => getControl(role, name, state));
}

export function expectNoControl(role, name) {
  return waitUntil(() => expect(listControls(role, name).length).toBe(0));
}

export function expectInputValue(label, value) {
  return waitUntil(() => expect(getInput(label).props.value).toBe(value));
}

// The event fires in the tick that finds the element, before a render can replace it.
export function pressControl(role, name) {
  return waitUntil(() => {
    fireEvent.press(getControl(role, name, { busy: false }));
  });
}

/** Fires changeText with each of `values` in the same tick. */
export function typeText(label, ...values) {
  return waitUntil(() => {
    const input = getInput(label);
    expect(input.props.readOnly).toBeFalsy();
    values.forEach((value) => fireEvent.changeText(input, value));
  });
}

export const pressButton = (name) => pressControl('button', name);
export const openTab = (name) => pressControl('tab', name);
export const selectRadio = (name) => pressControl('radio', name);
export const toggleCheckbox = (name) => pressControl('checkbox', name);
export const toggleSwitch = (name) => pressControl('switch', name);

/** Presses each button in turn, as it appears. */
export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

export async function pickOption(pickerName, optionName) {
  await pressButton(new RegExp(`^${pickerName}(,|$)`));
  await selectRadio(optionName);
}
