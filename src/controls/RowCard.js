import { StyleSheet } from 'react-native';
import { SPACING } from '../themes/tokens';
import Card from './Card';
import RowGroup from './RowGroup';

/** A card of ListRow or DetailRow elements. */
const RowCard = ({ children }) => (
  <Card style={styles.card}>
    <RowGroup>{children}</RowGroup>
  </Card>
);

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });

export default RowCard;
