import { fireEventAsync, screen } from '@testing-library/react-native';

/** Replaces the text of the field with `label`, as pasting does. */
export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
