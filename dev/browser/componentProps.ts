/** The part of a React fiber that is read here. */
interface Fiber<Props> {
  memoizedProps: Props | null;
  return: Fiber<Props> | null;
}

/** Returns the props of `element` and its ancestor components, nearest first. react-native-web leaves some out of the DOM. */
export function getAncestorProps<Props>(element: HTMLElement): Props[] {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$')) ?? '';
  const ancestorProps: Props[] = [];
  for (let fiber: Fiber<Props> | null = Reflect.get(element, fiberKey); fiber; fiber = fiber.return) {
    if (fiber.memoizedProps) ancestorProps.push(fiber.memoizedProps);
  }
  return ancestorProps;
}
