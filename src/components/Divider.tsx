import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/useTheme';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** Puts a divider between each two of its children. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));
