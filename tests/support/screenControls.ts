import { fireEvent, screen, userEvent } from '@testing-library/react-native';

type AccessibleName = string | RegExp;

export function findButton(name: AccessibleName) {
  return screen.findByRole('button', { name });
}

/** Waits until the control exists and is enabled. */
export async function pressControl(role: string, name: AccessibleName) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: AccessibleName) {
  return pressControl('button', name);
}

/** Replaces the text of the field with that label. */
export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
