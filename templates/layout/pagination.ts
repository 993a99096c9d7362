import { type Block, EMPTY_LAYOUT, hasContent, type Layout, sumLengths } from './block';
import { type BoxStyle, createHeightLimit, getInsets, stackBlocks } from './boxes';

/** Content that a page break may divide between items, never inside one. An item taller than a page is scaled down. */
export interface Section {
  items: Layout[];
  /** Printed above the section's items on every page that has some. */
  header?: Layout;
  /** Drawn around the section's part of each page. */
  frame?: Omit<BoxStyle, 'gap' | 'minHeight'>;
  /** Left out at the top of a page. */
  spaceBefore?: number;
  /** Keeps the first item on the same page as the item before it, if the two fit on one page. */
  keepWithPrevious?: boolean;
}

interface PageArea {
  width: number;
  firstPageHeight: number;
  laterPageHeight: number;
}

interface Item {
  section: Section;
  header: Block;
  block: Block;
  keepWithPrevious: boolean;
}

type ItemGroup = [Item, ...Item[]];

function layOutItems(section: Section, area: PageArea): Item[] {
  const insets = getInsets(section.frame ?? {});
  const innerWidth = area.width - insets.horizontal;
  const header = (section.header ?? EMPTY_LAYOUT)(innerWidth);
  const maxItemHeight = area.laterPageHeight - insets.vertical - header.height;
  return section.items
    .map((item) => createHeightLimit(item, maxItemHeight)(innerWidth))
    .filter(hasContent)
    .map((block, index) => ({ section, header, block, keepWithPrevious: index === 0 && !!section.keepWithPrevious }));
}

function groupItems(items: Item[], continuesGroup: (item: Item, group: ItemGroup) => boolean): ItemGroup[] {
  const groups: ItemGroup[] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && continuesGroup(item, group)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

function groupBySection(items: Item[]): ItemGroup[] {
  return groupItems(items, (item, [firstItem]) => item.section === firstItem.section);
}

function getSpaceBefore(section: Section, indexOnPage: number): number {
  return indexOnPage === 0 ? 0 : (section.spaceBefore ?? 0);
}

function measurePage(items: Item[]): number {
  const overheads = groupBySection(items).map(
    ([{ section, header }], index) =>
      getSpaceBefore(section, index) + getInsets(section.frame ?? {}).vertical + header.height,
  );
  return sumLengths(overheads) + sumLengths(items.map((item) => item.block.height));
}

function renderPage(items: Item[]): Block {
  const sectionBlocks = groupBySection(items).map((group, index) => {
    const [{ section, header }] = group;
    const framedBlock = stackBlocks(
      [header, ...group.map((item) => item.block)].filter(hasContent),
      section.frame ?? {},
    );
    return stackBlocks([framedBlock], { padding: [getSpaceBefore(section, index), 0, 0] });
  });
  return stackBlocks(sectionBlocks, {});
}

/** Distributes `sections` over pages, in order, and returns one block for each page. No page is empty. */
export function paginateSections(sections: Section[], area: PageArea): Block[] {
  const items = sections.flatMap((section) => layOutItems(section, area));
  const unbreakableGroups = groupItems(items, (item) => item.keepWithPrevious).flatMap((group): Item[][] =>
    measurePage(group) <= area.laterPageHeight ? [group] : group.map((item) => [item]),
  );
  const pages: Item[][] = [];
  for (const group of unbreakableGroups) {
    const page = pages.at(-1);
    const pageHeight = pages.length === 1 ? area.firstPageHeight : area.laterPageHeight;
    if (page && measurePage([...page, ...group]) <= pageHeight) page.push(...group);
    else pages.push(group);
  }
  return pages.map(renderPage);
}
