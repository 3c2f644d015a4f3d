import { useTheme } from '@rneui/themed';

const useColors = () => useTheme().theme.colors;

export default useColors;
