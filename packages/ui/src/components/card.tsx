import { tva } from "@gluestack-ui/utils/nativewind-utils";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { Text } from "./text";

const getCardClasses = tva({ base: "overflow-hidden rounded-2xl bg-card" });

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View {...props} className={getCardClasses({ class: className })} />;
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}

/** A card with a divider between each two of its direct children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <Text role="heading" variant="label" color="muted-foreground" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
