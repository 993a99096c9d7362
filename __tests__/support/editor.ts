import { act, fireEvent, screen } from 'expo-router/testing-library';

export function typeInto(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Types into the open line item sheet. The keys of `texts` are the fields' labels. */
export async function fillLine(texts) {
  await screen.findByLabelText('Description');
  for (const [label, text] of Object.entries(texts)) await typeInto(label, text);
}
