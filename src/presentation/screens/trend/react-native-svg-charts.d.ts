// The part of the library that the app uses. Its @types package depends on react-native-svg 6.
declare module 'react-native-svg-charts' {
  import type { Component, PropsWithChildren } from 'react';
  import type { StyleProp, ViewStyle } from 'react-native';
  import type { PathProps } from 'react-native-svg';

  /** The props that a chart adds to each child. A child with `belowChart` is drawn under the line. */
  export interface DecoratorProps {
    x: (value: number) => number;
    y: (value: number) => number;
    belowChart: boolean;
  }

  interface LineChartProps<Item> extends PropsWithChildren {
    data: readonly Item[];
    xAccessor: (entry: { item: Item }) => number;
    /** A null value interrupts the line. */
    yAccessor: (entry: { item: Item }) => number | null;
    xMin: number;
    xMax: number;
    yMin: number;
    yMax: number;
    contentInset: { top: number; right: number; bottom: number; left: number };
    svg: PathProps;
    style: StyleProp<ViewStyle>;
  }

  export class LineChart<Item> extends Component<LineChartProps<Item>> {}
}
