import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Presses the last button with this name, and lets the action that it starts finish. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function chooseOption(name: string | RegExp) {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function typeInto(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Types into the open line item sheet. The keys of `texts` are the fields' labels. */
export async function fillLine(texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) await typeInto(label, text);
}

export async function findPreviewHtml(label: string | RegExp = /^(Estimate|Invoice) preview$/): Promise<string> {
  return (await screen.findByLabelText(label)).props.html;
}
