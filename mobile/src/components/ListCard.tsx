import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Divider } from 'react-native-paper';
import { Card } from './Card';

/** A card of rows with dividers between them. It renders nothing without rows. */
export function ListCard({ children }: PropsWithChildren): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card className="px-4 py-0.5">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
