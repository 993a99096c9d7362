import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps): ReactNode {
  return <View className={`overflow-hidden rounded-card border border-border bg-surface ${className}`} {...props} />;
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}

/** A card with a divider between its children. */
export function RowGroup({ children, ...props }: ViewProps): ReactNode {
  return (
    <Card {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a virtualized list, drawn so that consecutive rows form a card. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  return (
    <View
      className={`overflow-hidden border-x border-b border-border bg-surface ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {children}
    </View>
  );
}
