import { useNavigation } from '@react-navigation/native';
import IconButton from '../controls/IconButton';
import useSyncSummary from '../hooks/useSyncSummary';

const SyncIndicator = () => {
  const navigation = useNavigation();
  const { icon, title } = useSyncSummary();

  return (
    <IconButton
      icon={icon}
      label={`Sync: ${title}`}
      color="onHeader"
      onPress={() => navigation.navigate('Sync')}
    />
  );
};

export default SyncIndicator;
