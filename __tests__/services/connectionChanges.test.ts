import { subscribeToConnectionChanges } from '@/services/connectionChanges';

test('a repeated connection state is reported once', () => {
  let emitState;
  const network = { subscribe: (listener) => void (emitState = listener) };
  const states = [];
  subscribeToConnectionChanges(network, (isConnected) => states.push(isConnected));
  for (const isConnected of [true, true, true, false, false, true]) emitState(isConnected);
  expect(states).toEqual([true, false, true]);
});
