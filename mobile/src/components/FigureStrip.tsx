import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Figure {
  value: string;
  label: string;
  onPress?: () => void;
}

/** A row of headline figures. */
export function FigureStrip({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <Card className="flex-row py-3">
      {figures.map(({ value, label, onPress }, index) => {
        const Container = onPress ? Touchable : View;
        return (
          <Fragment key={label}>
            {index > 0 && <View className="w-px bg-border" />}
            <Container onPress={onPress} className="flex-1 items-center px-1">
              <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
                {value}
              </Text>
              <Text variant="caption" color="textMuted" className="text-center">
                {label}
              </Text>
            </Container>
          </Fragment>
        );
      })}
    </Card>
  );
}
