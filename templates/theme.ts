import type { DocumentContent } from './content';
import type { Border, BoxStyle } from './layout/boxes';
import type { Section } from './layout/pagination';
import type { TextStyle } from './layout/text';

/** Documents are dark on white in both of the app's appearances. */
export const COLORS = {
  text: '#1a1a1a',
  muted: '#595959',
  rule: '#d9d9d9',
  grey: '#f2f2f2',
  white: '#ffffff',
  navy: '#103a63',
  cream: '#f5efe4',
  gold: '#ebc15e',
  red: '#a8241c',
  green: '#1b6540',
};

export const LIGHT_BORDER: Border = { width: 0.75, color: COLORS.rule };
export const GRID_BORDER: Border = { width: 0.75, color: COLORS.muted };
export const HEAVY_BORDER: Border = { width: 1.6, color: COLORS.text };

export const BODY_TEXT: TextStyle = { size: 9 };
export const UPPERCASE_CAPTION: TextStyle = {
  size: 7,
  isBold: true,
  isUppercase: true,
  letterSpacing: 0.07,
  color: COLORS.muted,
};

export interface TableStyle {
  headerText: Partial<TextStyle>;
  headerBox: BoxStyle;
  rowBox: BoxStyle;
  /** The vertical padding of a cell. */
  cellPadding: Record<Density, number>;
  columnBorder?: Border;
  /** The background of every second row. */
  stripeTint?: string;
}

/** The styles of the parts that all formats share. */
export interface Theme {
  typeface: 'sans' | 'serif';
  /** Japanese formats have a unit column, and name the currency only in the totals. */
  convention: 'international' | 'japanese';
  margin: number;
  /** The first page's top margin, where it differs from `margin`. */
  firstPageTopMargin?: number;
  sectionGap: Record<Density, number>;
  body: TextStyle;
  caption: TextStyle;
  table: TableStyle;
  /** The frames of the notes and of the payment instructions. */
  notesBox: BoxStyle;
  paymentBox: BoxStyle;
}

export type Density = 'roomy' | 'tight';

export interface Spacing {
  density: Density;
  /** Whether a format with a ruled grid fills it with blank rows. */
  hasBlankRows: boolean;
}

export interface RenderContext extends DocumentContent, Spacing {
  theme: Theme;
  /** The width between the page's margins. */
  width: number;
  /** The theme's section gap at this density. */
  gap: number;
}

export interface DocumentFormat {
  theme: Theme;
  createSections(context: RenderContext): Section[];
}
