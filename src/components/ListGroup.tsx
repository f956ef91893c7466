import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { SPACE } from "../theme/tokens";
import { Overline } from "./Overline";
import { SurfaceCard } from "./SurfaceCard";

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows, with a divider between each two. */
export function ListGroup({ title, children }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && (
        <Overline role="heading" style={styles.title}>
          {title}
        </Overline>
      )}
      <SurfaceCard>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider horizontalInset bold />}
            {row}
          </Fragment>
        ))}
      </SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { padding: SPACE.xs, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
