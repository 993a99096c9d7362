export type PickItem = <Item>(items: readonly Item[]) => Item;

/** Picks items with the Park–Miller generator, so that one `seed` always gives the same data. */
export function createPicker(seed: number): PickItem {
  let state = seed;
  return <Item>(items: readonly Item[]) => {
    state = (state * 48_271) % 2_147_483_647;
    return items[state % items.length] as Item;
  };
}
