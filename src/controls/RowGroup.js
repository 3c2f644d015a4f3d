import { Children, Fragment } from 'react';
import { View } from 'react-native';
import Divider from './Divider';

/** Rows with dividers between them. */
const RowGroup = ({ children, ...viewProps }) => (
  <View {...viewProps}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </View>
);

export default RowGroup;
