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

/** Chooses `label` in the menu of the library row with that title. */
export async function chooseMenuItem(title: string, label: string) {
  await pressButton(`More options for ${title}`);
  await pressButton(label);
}

/** Replaces the text of the field with that label. */
export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Fills both fields of the Protect screen. */
export async function pasteNewPassword(password: string) {
  await userEvent.paste(await screen.findByLabelText('Password'), password);
  await userEvent.paste(screen.getByLabelText('Confirm password'), password);
}
