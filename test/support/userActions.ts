import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, type Role } from 'react-native';

type AccessibleName = string | RegExp;

/** Waits until the control is enabled, presses it and flushes the resulting microtasks. */
export async function pressControl(role: Role, name: AccessibleName): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Starts a selection with a long press on a file or a directory. */
export async function selectEntry(name: AccessibleName): Promise<void> {
  const entry = await screen.findByRole('button', { name });
  await act(async () => fireEvent(entry, 'longPress'));
}

export async function selectAllEntries(entryCount: number): Promise<void> {
  await pressButton('Select');
  await pressButton('Select all');
  await screen.findByText(`${entryCount} selected`);
}

export async function runEntryAction(name: AccessibleName, actionLabel: string): Promise<void> {
  await selectEntry(name);
  await pressButton('More');
  await pressButton(actionLabel);
}

/** Emits the event that Android sends for the Back button or gesture. */
export async function pressSystemBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
